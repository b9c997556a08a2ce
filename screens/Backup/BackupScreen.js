import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import TaskProgress from '../../components/TaskProgress.js';
import useServices from '../../hooks/useServices.js';
import useToast from '../../hooks/useToast.js';
import TaskErrorModal from '../../modals/TaskErrorModal.js';
import useRunningTask from '../../store/useRunningTask.js';
import useTaskOutcome from '../../store/useTaskOutcome.js';
import BackupContents from './BackupContents.js';
import RestoreConfirmation from './RestoreConfirmation.js';
import useContentCounts from './useContentCounts.js';

const TASK_TYPES = ['shareArchive', 'pickArchive', 'restoreArchive'];

export default function BackupScreen() {
  const {t} = useTranslation('backup');
  const {backup, taskRunner} = useServices();
  const showToast = useToast();
  const counts = useContentCounts();
  const isTaskRunning = useRunningTask(Boolean);
  const outcome = useTaskOutcome(TASK_TYPES);
  const isRestored = outcome?.type === 'restoreArchive' && !outcome.error;

  useEffect(() => {
    if (isRestored) {
      showToast(t('restored'));
      taskRunner.dismissOutcome();
    }
  }, [isRestored, showToast, t, taskRunner]);

  function shareArchive() {
    taskRunner.runTask('shareArchive', backup.shareArchive);
  }

  function pickArchive() {
    taskRunner.runTask('pickArchive', backup.pickArchive);
  }

  function restoreArchive(archive) {
    taskRunner.runTask('restoreArchive', taskOptions =>
      backup.restoreArchive(archive, taskOptions),
    );
  }

  return (
    <Screen title={t('title')} overlay={<TaskProgress />}>
      <Section title={t('backUp.title')} isPadded>
        <BackupContents counts={counts} />
        <AppText variant="label" color="secondaryText">
          {t('backUp.description')}
        </AppText>
        <AppButton
          icon="archive"
          label={t('backUp.action')}
          disabled={isTaskRunning}
          onPress={shareArchive}
        />
      </Section>
      <Banner icon="lock-open" message={t('backUp.privacy')} />
      <Section title={t('restore.title')} isPadded>
        <AppText variant="label" color="secondaryText">
          {t('restore.description')}
        </AppText>
        <AppButton
          variant="secondary"
          icon="settings-backup-restore"
          label={t('restore.action')}
          disabled={isTaskRunning}
          onPress={pickArchive}
        />
      </Section>
      <RestoreConfirmation
        archive={outcome?.type === 'pickArchive' ? outcome.result : null}
        onConfirm={restoreArchive}
        onClose={taskRunner.dismissOutcome}
      />
      <TaskErrorModal
        outcome={outcome}
        onRetry={type =>
          type === 'shareArchive' ? shareArchive() : pickArchive()
        }
      />
    </Screen>
  );
}
