import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import SETTINGS_AREAS from '../../assets/constants/settingsAreas.js';
import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import SettingSegments from '../../components/SettingSegments.js';
import useAreaSummaries from './useAreaSummaries.js';

const LANGUAGE_NAMES = {'zh-TW': '繁體中文', en: 'English'};

export default function SettingsScreen() {
  const {t} = useTranslation('settings');
  const summaries = useAreaSummaries();

  return (
    <Screen isTab title={t('common:tabs.settings')}>
      <Card>
        {SETTINGS_AREAS.map(({id, icon, routePath}) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`common:areas.${id}`)}
            description={summaries[id]}
            onPress={() => router.navigate(routePath)}
          />
        ))}
      </Card>
      <Section title={t('general')}>
        <SettingSegments
          settingKey="language"
          title={t('language.title')}
          formatValue={value => LANGUAGE_NAMES[value] ?? t('language.system')}
        />
        <Divider />
        <ListRow
          icon="settings-backup-restore"
          title={t('backup')}
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          icon="info"
          title={t('about:title')}
          onPress={() => router.navigate('/about')}
        />
      </Section>
    </Screen>
  );
}
