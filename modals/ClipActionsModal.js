import {useTranslation} from 'react-i18next';
import AppText from '../components/AppText.js';
import Card from '../components/Card.js';
import IconButton from '../components/IconButton.js';
import ListRow from '../components/ListRow.js';
import LiveRegion from '../components/LiveRegion.js';
import Sheet from '../components/Sheet.js';
import {getClipPreview} from '../services/clipboard/clipText.js';
import useClipboard from '../store/useClipboard.js';

/** Every action on `entry`, including those that the list offers as gestures. */
export default function ClipActionsModal({
  isVisible,
  entry,
  onClose,
  onCopy,
  onTogglePin,
  onEdit,
  onMove,
  onDelete,
}) {
  const {t} = useTranslation('clipboard');
  const favourites = useClipboard(state => state.favourites);
  const index = favourites.findIndex(({id}) => id === entry.id);

  const actions = [
    {icon: 'content-copy', title: t('actions.copy'), onSelect: onCopy},
    {
      icon: 'push-pin',
      title: t(entry.pinned ? 'actions.unpin' : 'actions.pin'),
      onSelect: onTogglePin,
    },
    {icon: 'edit', title: t('common:edit'), onSelect: onEdit},
    {
      icon: 'delete',
      iconVariant: 'danger',
      title: t('common:delete'),
      onSelect: onDelete,
    },
  ];

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(
        entry.pinned ? 'actions.favouriteTitle' : 'actions.historyTitle',
      )}>
      <AppText color="secondaryText" numberOfLines={3}>
        {getClipPreview(entry.text)}
      </AppText>
      <Card>
        {actions.map(({onSelect, ...rowProps}) => (
          <ListRow
            key={rowProps.icon}
            hasChevron={false}
            onPress={() => {
              onClose();
              onSelect(entry);
            }}
            {...rowProps}
          />
        ))}
      </Card>
      {entry.pinned && favourites.length > 1 && (
        <LiveRegion>
          <Card>
            <ListRow
              title={t('actions.position', {
                position: index + 1,
                entryCount: favourites.length,
              })}>
              <IconButton
                icon="arrow-upward"
                label={t('actions.moveUp')}
                disabled={index === 0}
                onPress={() => onMove(entry, index - 1)}
              />
              <IconButton
                icon="arrow-downward"
                label={t('actions.moveDown')}
                disabled={index === favourites.length - 1}
                onPress={() => onMove(entry, index + 1)}
              />
            </ListRow>
          </Card>
        </LiveRegion>
      )}
    </Sheet>
  );
}
