import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/dimensions.js';
import {ADD_BUTTON_CLEARANCE} from '../../components/AddButton.js';
import SectionTitle from '../../components/SectionTitle.js';
import WordRow from './WordRow.js';

/** `search` is from useWordSearch. `children` are shown while there are no rows. */
export default function WordList({search, onEdit, onDelete, children}) {
  const {t} = useTranslation('dictionary');
  const {words = [], query, hasMore, totalCount} = search.result;
  const hasRows = words.length > 0;

  function formatCount() {
    if (query === '') {
      return t(totalCount === 1 ? 'singleWord' : 'wordCount', {totalCount});
    }
    return t(hasMore ? 'partialMatchCount' : 'matchCount', {
      matchCount: words.length,
    });
  }

  return (
    <FlatList
      // A new query starts at the top of the list.
      key={query}
      testID="wordList"
      data={words}
      keyExtractor={word => String(word.id)}
      renderItem={({item}) => (
        <WordRow word={item} onEdit={onEdit} onDelete={onDelete} />
      )}
      ListHeaderComponent={
        hasRows ? <SectionTitle>{formatCount()}</SectionTitle> : null
      }
      ListEmptyComponent={children}
      onEndReached={search.loadNextPage}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasRows && styles.rows]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SCREEN_PADDING},
  rows: {gap: 8, paddingBottom: ADD_BUTTON_CLEARANCE},
});
