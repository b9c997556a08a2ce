import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import Screen from '../components/Screen.js';
import StatusView from '../components/StatusView.js';

export default function NotFoundScreen() {
  const {t} = useTranslation();

  return (
    <Screen>
      <StatusView
        icon="explore-off"
        title={t('notFound.title')}
        message={t('notFound.message')}
        actionLabel={t('notFound.action')}
        onAction={() => router.dismissTo('/')}
      />
    </Screen>
  );
}
