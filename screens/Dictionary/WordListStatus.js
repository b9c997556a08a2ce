import {useTranslation} from 'react-i18next';
import AppButton from '../../components/AppButton.js';
import LoadingView from '../../components/LoadingView.js';
import StatusView from '../../components/StatusView.js';
import useRunningTask from '../../store/useRunningTask.js';

/** What the list shows while it has no rows. `search` is from useWordSearch. */
export default function WordListStatus({search, onAdd, onImport}) {
  const {t} = useTranslation('dictionary');
  const isTaskRunning = useRunningTask(Boolean);
  const {status, query} = search.result;

  if (status === 'loading' || isTaskRunning) {
    return <LoadingView />;
  }
  if (status === 'error') {
    return (
      <StatusView
        icon="error-outline"
        iconVariant="danger"
        title={t('loadError.title')}
        message={t('loadError.message')}
        actionLabel={t('common:retry')}
        onAction={search.retrySearch}
      />
    );
  }
  if (query !== '') {
    return (
      <StatusView
        icon="search-off"
        iconVariant="neutral"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        actionLabel={t('addWord')}
        onAction={onAdd}
      />
    );
  }
  return (
    <StatusView
      icon="menu-book"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('addWord')}
      onAction={onAdd}>
      <AppButton variant="text" label={t('empty.import')} onPress={onImport} />
    </StatusView>
  );
}
