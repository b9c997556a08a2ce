import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {
  SCREEN_PADDING,
  TOUCH_TARGET,
} from '../../assets/constants/dimensions.js';
import {ADD_BUTTON_CLEARANCE} from '../../components/AddButton.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import StatusView from '../../components/StatusView.js';
import ClipRow, {ROW_GAP} from './ClipRow.js';

/** Sortable.Grid is not virtualized, so rows are mounted a page at a time. */
const PAGE_SIZE = 30;

/** A change of `onOpen` or `onDelete` renders every row again. */
export default function FavouriteList({
  entries,
  onAdd,
  onOpen,
  onMove,
  onDelete,
}) {
  const {t} = useTranslation('clipboard');
  const scrollViewRef = useAnimatedRef();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const renderEntry = useCallback(
    ({item: entry}) => (
      <ClipRow entry={entry} onOpen={onOpen} onDelete={onDelete}>
        <Sortable.Handle>
          <View testID="dragHandle" style={styles.handle}>
            <Icon name="drag-handle" color="secondaryText" />
          </View>
        </Sortable.Handle>
      </ClipRow>
    ),
    [onOpen, onDelete],
  );

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <StatusView
          icon="push-pin"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          actionLabel={t('form.addTitle')}
          onAction={onAdd}
        />
      </ScrollView>
    );
  }
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}>
      <AppText variant="label" color="secondaryText" style={styles.hint}>
        {t('favourites.orderHint')}
      </AppText>
      <Sortable.Grid
        data={entries.slice(0, visibleCount)}
        renderItem={renderEntry}
        onDragEnd={({fromIndex, toIndex}) =>
          onMove(entries[fromIndex], toIndex)
        }
        columns={1}
        rowGap={ROW_GAP}
        customHandle
        dragActivationDelay={0}
        // A quick drag moves past the default offset before its first frame.
        dragActivationFailOffset={TOUCH_TARGET}
        activeItemScale={1.02}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
      />
      {entries.length > visibleCount && (
        <AppButton
          variant="text"
          label={t('favourites.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingBottom: ADD_BUTTON_CLEARANCE,
    paddingHorizontal: SCREEN_PADDING,
  },
  emptyContent: {flexGrow: 1, justifyContent: 'center'},
  hint: {paddingHorizontal: 4, paddingVertical: 14},
  handle: {
    alignItems: 'center',
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
});
