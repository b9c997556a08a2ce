import {useEffect, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {BLOCK_ROW_COUNT} from '../../engine/input/panelGrid.js';
import {
  MIN_LANDSCAPE_WIDTH,
  PANEL_PADDING,
  PANEL_ROW_HEIGHT,
} from '../metrics.js';
import ThemedArea from '../theme/ThemedArea.js';

const INITIAL_ROW_COUNT = 6;

/**
 * The virtualized items of the panel's tab. It scrolls to the block of rows that
 * holds the hardware-key focus. `Cell` gets the item's fields, `index`, `width`
 * and `isFocused`.
 */
export default function PanelGrid({
  panel,
  width,
  rowHeight = PANEL_ROW_HEIGHT,
  Cell,
}) {
  const {items, tabIndex, focusedIndex, hasKeyHints} = panel;
  // Key hints follow the engine's columns; without them, landscape fits twice as many.
  const isDoubled = !hasKeyHints && width >= MIN_LANDSCAPE_WIDTH;
  const columnCount = panel.columnCount * (isDoubled ? 2 : 1);
  const listRef = useRef(null);
  const cellSize = {
    width: (width - 2 * PANEL_PADDING) / columnCount,
    height: rowHeight,
  };
  const blockIndex = Math.floor(focusedIndex / (columnCount * BLOCK_ROW_COUNT));
  const blockOffset = blockIndex * BLOCK_ROW_COUNT * rowHeight;

  useEffect(() => {
    listRef.current.scrollToOffset({offset: blockOffset, animated: false});
  }, [blockOffset, tabIndex, focusedIndex]);

  return (
    <ThemedArea area="keys" style={styles.grid}>
      <FlatList
        key={columnCount}
        ref={listRef}
        testID="panelGrid"
        data={items}
        extraData={focusedIndex}
        numColumns={columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        windowSize={3}
        keyboardShouldPersistTaps="always"
        keyExtractor={(item, index) => String(item.id ?? index)}
        getItemLayout={(data, rowIndex) => ({
          length: rowHeight,
          offset: rowIndex * rowHeight,
          index: rowIndex,
        })}
        renderItem={({item, index}) => (
          <View style={cellSize}>
            <Cell
              {...item}
              index={index}
              width={cellSize.width}
              isFocused={hasKeyHints && index === focusedIndex}
            />
          </View>
        )}
        contentContainerStyle={styles.content}
      />
    </ThemedArea>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
  content: {paddingHorizontal: PANEL_PADDING},
});
