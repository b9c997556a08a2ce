import {useTranslation} from 'react-i18next';
import Background from '../components/Background.js';
import StatusView from '../components/StatusView.js';

export default function CrashScreen({resetErrorBoundary}) {
  const {t} = useTranslation();

  return (
    <Background>
      <StatusView
        icon="error-outline"
        iconVariant="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.action')}
        onAction={resetErrorBoundary}
      />
    </Background>
  );
}
