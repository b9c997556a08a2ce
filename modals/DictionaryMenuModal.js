import {useTranslation} from 'react-i18next';
import Card from '../components/Card.js';
import ListRow from '../components/ListRow.js';
import Sheet from '../components/Sheet.js';

const ACTION_ICONS = {
  importFile: 'file-open',
  importContacts: 'contacts',
  exportFile: 'share',
  openBackup: 'settings-backup-restore',
};

/** `onSelect` receives a key of ACTION_ICONS. */
export default function DictionaryMenuModal({
  isVisible,
  hasWords,
  onSelect,
  onClose,
}) {
  const {t} = useTranslation('dictionary');

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('menu.title')}>
      <Card>
        {Object.entries(ACTION_ICONS).map(([action, icon]) => (
          <ListRow
            key={action}
            icon={icon}
            title={t(`menu.${action}.title`)}
            description={t(`menu.${action}.description`)}
            disabled={action === 'exportFile' && !hasWords}
            onPress={() => onSelect(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
