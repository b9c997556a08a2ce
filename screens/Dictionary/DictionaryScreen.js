import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/dimensions.js';
import AddButton from '../../components/AddButton.js';
import Screen from '../../components/Screen.js';
import SearchField from '../../components/SearchField.js';
import TaskProgress from '../../components/TaskProgress.js';
import UndoBar from '../../components/UndoBar.js';
import useServices from '../../hooks/useServices.js';
import WordFormModal from '../../modals/WordFormModal.js';
import {suggestWordReading} from '../../services/dictionary/readingSuggestions.js';
import useRunningTask from '../../store/useRunningTask.js';
import DictionaryMenu from './DictionaryMenu.js';
import useLearningPause from './useLearningPause.js';
import useWordDeletion from './useWordDeletion.js';
import useWordSearch from './useWordSearch.js';
import WordList from './WordList.js';
import WordListStatus from './WordListStatus.js';

export default function DictionaryScreen() {
  const {t} = useTranslation('dictionary');
  const {dictionaryTransfer, lexicon, taskRunner} = useServices();
  const isTaskRunning = useRunningTask(Boolean);
  const search = useWordSearch();
  const {deletedWord, deleteWord, undoDeletion, discardUndo} =
    useWordDeletion();
  const [form, setForm] = useState({key: 0, word: {}, isVisible: false});
  const hasWords = search.result.totalCount > 0;
  const isSearching = search.query !== '';

  useLearningPause();

  function openForm(word = {}) {
    setForm({key: form.key + 1, word, isVisible: true});
  }

  /** Starts from the search text if that is a Chinese word. */
  async function openFormForQuery() {
    const hanzi = search.query.trim();
    const zhuyin = await suggestWordReading(lexicon, hanzi);
    openForm(zhuyin ? {hanzi, zhuyin} : {});
  }

  function closeForm() {
    setForm(openedForm => ({...openedForm, isVisible: false}));
  }

  function deleteEditedWord(word) {
    closeForm();
    deleteWord(word);
  }

  /** `type` names a function of dictionaryTransfer. */
  function startTask(type) {
    discardUndo();
    taskRunner.runTask(type, dictionaryTransfer[type]);
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerRight={
        <DictionaryMenu
          hasWords={hasWords}
          disabled={isTaskRunning}
          onStartTask={startTask}
        />
      }
      overlay={
        <>
          {hasWords && !isSearching && !isTaskRunning && (
            <AddButton label={t('addWord')} onPress={() => openForm()} />
          )}
          {deletedWord && (
            <UndoBar
              key={deletedWord.id}
              message={t('deleted', {hanzi: deletedWord.hanzi})}
              onUndo={undoDeletion}
              onTimeout={discardUndo}
            />
          )}
          <TaskProgress />
        </>
      }>
      {(hasWords || isSearching) && (
        <View style={styles.search}>
          <SearchField
            value={search.query}
            onChangeText={search.setQuery}
            placeholder={t('search')}
          />
        </View>
      )}
      <WordList search={search} onEdit={openForm} onDelete={deleteWord}>
        <WordListStatus
          search={search}
          onAdd={openFormForQuery}
          onImport={() => startTask('importFile')}
        />
      </WordList>
      <WordFormModal
        key={form.key}
        isVisible={form.isVisible}
        word={form.word}
        onDelete={deleteEditedWord}
        onClose={closeForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingBottom: 8, paddingHorizontal: SCREEN_PADDING},
});
