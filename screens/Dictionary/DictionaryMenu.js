import {router} from 'expo-router';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import useServices from '../../hooks/useServices.js';
import useToast from '../../hooks/useToast.js';
import DictionaryMenuModal from '../../modals/DictionaryMenuModal.js';
import ImportSummaryModal from '../../modals/ImportSummaryModal.js';
import TaskErrorModal from '../../modals/TaskErrorModal.js';
import useTaskOutcome from '../../store/useTaskOutcome.js';

const TASK_TYPES = ['importFile', 'importContacts', 'exportFile'];

function needsExplanation({addedCount, duplicateCount, skippedCount}) {
  return addedCount === 0 || duplicateCount > 0 || skippedCount > 0;
}

/** The header's menu button, its sheet, and the outcome of the task that it starts. */
export default function DictionaryMenu({hasWords, disabled, onStartTask}) {
  const {t} = useTranslation('dictionary');
  const {taskRunner} = useServices();
  const showToast = useToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const outcome = useTaskOutcome(TASK_TYPES);
  const summary = outcome?.result;

  useEffect(() => {
    if (summary && !needsExplanation(summary)) {
      showToast(t('summary.title', summary));
      taskRunner.dismissOutcome();
    }
  }, [summary, showToast, t, taskRunner]);

  function handleSelect(action) {
    setIsMenuVisible(false);
    if (action === 'openBackup') {
      router.push('/backup');
    } else {
      onStartTask(action);
    }
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('menu.title')}
        disabled={disabled}
        onPress={() => setIsMenuVisible(true)}
      />
      <DictionaryMenuModal
        isVisible={isMenuVisible}
        hasWords={hasWords}
        onSelect={handleSelect}
        onClose={() => setIsMenuVisible(false)}
      />
      <ImportSummaryModal
        summary={summary && needsExplanation(summary) ? summary : null}
        onClose={taskRunner.dismissOutcome}
      />
      <TaskErrorModal outcome={outcome} onRetry={onStartTask} />
    </>
  );
}
