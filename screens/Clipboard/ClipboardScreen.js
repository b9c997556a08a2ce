import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/dimensions.js';
import AddButton from '../../components/AddButton.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import StatusView from '../../components/StatusView.js';
import UndoBar from '../../components/UndoBar.js';
import useServices from '../../hooks/useServices.js';
import ClipActionsModal from '../../modals/ClipActionsModal.js';
import ClipboardSettingsModal from '../../modals/ClipboardSettingsModal.js';
import ClipFormModal from '../../modals/ClipFormModal.js';
import ConfirmModal from '../../modals/ConfirmModal.js';
import useClipboard from '../../store/useClipboard.js';
import FavouriteList from './FavouriteList.js';
import HistoryList from './HistoryList.js';
import useClipActions from './useClipActions.js';

const TAB_IDS = ['history', 'favourites'];

export default function ClipboardScreen() {
  const {t} = useTranslation('clipboard');
  const {clipboard} = useServices();
  const {history, favourites, hasLoadFailed} = useClipboard();
  const actions = useClipActions();
  const [tabId, setTabId] = useState('history');
  const [modalId, setModalId] = useState(null);
  // Kept after its modal closes, which still shows it while sliding out.
  const [openedEntry, setOpenedEntry] = useState(null);
  const [editedEntry, setEditedEntry] = useState(null);
  const entries = tabId === 'history' ? history : favourites;
  const title = t('common:areas.clipboard');

  const openActions = useCallback(entry => {
    setOpenedEntry(entry);
    setModalId('actions');
  }, []);

  function openForm(entry) {
    setEditedEntry(entry);
    setModalId('form');
  }

  function openAddForm() {
    setTabId('favourites');
    openForm(null);
  }

  function getModalProps(id) {
    return {isVisible: modalId === id, onClose: () => setModalId(null)};
  }

  if (hasLoadFailed) {
    return (
      <Screen title={title}>
        <StatusView
          icon="error-outline"
          iconVariant="danger"
          title={t('loadFailure.title')}
          message={t('loadFailure.message')}
          actionLabel={t('common:retry')}
          onAction={clipboard.reload}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="tune"
          label={t('options.title')}
          onPress={() => setModalId('settings')}
        />
      }>
      <SegmentedControl
        label={title}
        options={TAB_IDS.map(id => ({value: id, label: t(`tabs.${id}`)}))}
        value={tabId}
        onChange={setTabId}
        style={styles.tabs}
      />
      {tabId === 'history' ? (
        <HistoryList
          entries={entries}
          onOpen={openActions}
          onPin={actions.togglePin}
          onDelete={actions.deleteEntry}
          onClear={() => setModalId('clear')}
        />
      ) : (
        <FavouriteList
          entries={entries}
          onAdd={openAddForm}
          onOpen={openActions}
          onMove={actions.moveEntry}
          onDelete={actions.deleteEntry}
        />
      )}
      {entries.length > 0 && (
        <AddButton label={t('form.addTitle')} onPress={openAddForm} />
      )}
      {actions.deletedEntry && (
        <UndoBar
          key={actions.deletedEntry.id}
          message={t('results.deleted')}
          onUndo={actions.undoDeletion}
          onTimeout={actions.discardUndo}
        />
      )}
      {openedEntry && (
        <ClipActionsModal
          {...getModalProps('actions')}
          entry={openedEntry}
          onCopy={actions.copyEntry}
          onTogglePin={actions.togglePin}
          onEdit={openForm}
          onMove={actions.moveEntry}
          onDelete={actions.deleteEntry}
        />
      )}
      <ClipFormModal {...getModalProps('form')} entry={editedEntry} />
      <ClipboardSettingsModal {...getModalProps('settings')} />
      <ConfirmModal
        {...getModalProps('clear')}
        title={t('history.clearTitle')}
        message={t('history.clearMessage')}
        confirmLabel={t('history.clearConfirm')}
        onConfirm={clipboard.clearHistory}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {marginBottom: 4, marginHorizontal: SCREEN_PADDING},
});
