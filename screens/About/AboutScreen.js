import {useTranslation} from 'react-i18next';
import dataCredits from '../../assets/data/credits.json' with {type: 'json'};
import libraryCredits from '../../assets/data/libraryCredits.json' with {type: 'json'};
import BrandHeader from '../../components/BrandHeader.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import packageManifest from '../../package.json' with {type: 'json'};
import CreditSection from './CreditSection.js';

const PRIVACY_ICONS = {
  offline: 'wifi-off',
  local: 'smartphone',
  passwords: 'lock',
};

export default function AboutScreen() {
  const {t} = useTranslation('about');

  return (
    <Screen title={t('title')}>
      <BrandHeader
        subtitle={t('version', {version: packageManifest.version})}
      />
      <Section title={t('privacy.title')}>
        {Object.entries(PRIVACY_ICONS).map(([id, icon]) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`privacy.${id}.title`)}
            description={t(`privacy.${id}.description`)}
          />
        ))}
      </Section>
      <CreditSection title={t('credits.data')} credits={dataCredits} />
      <CreditSection
        title={t('credits.fonts')}
        credits={libraryCredits.fonts}
      />
      <CreditSection
        title={t('credits.libraries')}
        credits={libraryCredits.libraries}
      />
    </Screen>
  );
}
