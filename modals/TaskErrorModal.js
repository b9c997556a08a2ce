import {useTranslation} from 'react-i18next';
import AppButton from '../components/AppButton.js';
import Banner from '../components/Banner.js';
import Sheet from '../components/Sheet.js';
import useRetainedValue from '../hooks/useRetainedValue.js';
import useServices from '../hooks/useServices.js';

/** Explains a task runner `outcome` that has an error. `onRetry` receives the task type. */
export default function TaskErrorModal({outcome, onRetry}) {
  const {t} = useTranslation('dictionary');
  const {dictionaryTransfer, taskRunner} = useServices();
  const failure = useRetainedValue(outcome?.error && outcome);

  if (!failure) {
    return null;
  }
  const {type, error} = failure;
  const isPermissionError = error.code === 'contactsDenied';

  function openPermissionSettings() {
    taskRunner.dismissOutcome();
    dictionaryTransfer.openPermissionSettings();
  }

  return (
    <Sheet
      isVisible={failure === outcome}
      onClose={taskRunner.dismissOutcome}
      title={t(`tasks.${type}.failed`)}>
      <Banner
        isError={!isPermissionError}
        icon={isPermissionError ? 'contacts' : undefined}
        message={t(`errors.${error.code}`, error.details)}
      />
      {isPermissionError && !error.details.canAskAgain ? (
        <AppButton label={t('openSettings')} onPress={openPermissionSettings} />
      ) : (
        <AppButton
          label={t(`tasks.${type}.retry`)}
          onPress={() => onRetry(type)}
        />
      )}
    </Sheet>
  );
}
