import {useTranslation} from 'react-i18next';
import BrandHeader from '../../components/BrandHeader.js';
import Banner from '../../components/Banner.js';
import Screen from '../../components/Screen.js';
import SectionTitle from '../../components/SectionTitle.js';
import TextField from '../../components/TextField.js';
import useServices from '../../hooks/useServices.js';
import useTheme from '../../hooks/useTheme.js';
import ShortcutGrid from './ShortcutGrid.js';
import StatusCard from './StatusCard.js';

export default function HomeScreen() {
  const {t} = useTranslation('home');
  const colors = useTheme();
  const {lexicon} = useServices();

  return (
    <Screen isTab>
      <BrandHeader />
      {!lexicon && <Banner isError message={t('notices:lexiconUnavailable')} />}
      <StatusCard />
      <TextField
        label={t('testField.label')}
        isLabelHidden
        placeholder={t('testField.placeholder')}
        style={{borderColor: colors.accentText}}
      />
      <SectionTitle>{t('shortcuts')}</SectionTitle>
      <ShortcutGrid />
    </Screen>
  );
}
