import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/dimensions.js';
import {ADD_BUTTON_CLEARANCE} from '../../components/AddButton.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import IconButton from '../../components/IconButton.js';
import StatusView from '../../components/StatusView.js';
import {MAX_HISTORY_COUNT} from '../../services/clipboard/limits.js';
import ClipRow, {ROW_GAP} from './ClipRow.js';
import useRecordingProblem from './useRecordingProblem.js';

const TIME_FORMAT_OPTIONS = {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

export default function HistoryList({
  entries,
  onOpen,
  onPin,
  onDelete,
  onClear,
}) {
  const {t, i18n} = useTranslation('clipboard');
  const recordingProblem = useRecordingProblem();
  const timeFormat = useMemo(
    () => new Intl.DateTimeFormat(i18n.language, TIME_FORMAT_OPTIONS),
    [i18n.language],
  );
  const hasEntries = entries.length > 0;

  const header = (
    <>
      {recordingProblem && (
        <View style={styles.banner}>
          <Banner {...recordingProblem} />
        </View>
      )}
      <View style={styles.summary}>
        <AppText variant="label" color="secondaryText">
          {t('history.count', {
            entryCount: entries.length,
            maxCount: MAX_HISTORY_COUNT,
          })}
        </AppText>
        <AppButton
          variant="text"
          label={t('history.clear')}
          onPress={() => onClear()}
        />
      </View>
    </>
  );

  const emptyView = (
    <StatusView
      icon="content-paste"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      {...recordingProblem}
    />
  );

  function renderEntry({item: entry}) {
    return (
      <ClipRow
        entry={entry}
        caption={timeFormat.format(new Date(entry.createdAt))}
        onOpen={onOpen}
        onDelete={onDelete}>
        <IconButton
          icon="push-pin"
          size={22}
          color="secondaryText"
          label={t('actions.pin')}
          onPress={() => onPin(entry)}
        />
      </ClipRow>
    );
  }

  return (
    <FlatList
      testID="historyList"
      data={entries}
      renderItem={renderEntry}
      ListHeaderComponent={hasEntries ? header : null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyView}
      windowSize={5}
      contentContainerStyle={hasEntries ? styles.content : styles.emptyContent}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: ROW_GAP,
    paddingBottom: ADD_BUTTON_CLEARANCE,
    paddingHorizontal: SCREEN_PADDING,
  },
  emptyContent: {flexGrow: 1, justifyContent: 'center'},
  header: {marginBottom: -ROW_GAP},
  banner: {paddingTop: ROW_GAP},
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 4,
  },
});
