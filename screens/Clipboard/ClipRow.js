import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import SwipeToDeleteRow from '../../components/SwipeToDeleteRow.js';
import Touchable from '../../components/Touchable.js';
import {getClipPreview} from '../../services/clipboard/clipText.js';

export const ROW_GAP = 8;

/** `children` is the control at the end of the row. */
export default function ClipRow({entry, caption, onOpen, onDelete, children}) {
  return (
    <SwipeToDeleteRow onDelete={() => onDelete(entry)}>
      <View style={styles.row}>
        <Touchable onPress={() => onOpen(entry)} style={styles.texts}>
          <AppText testID="clipPreview" numberOfLines={2}>
            {getClipPreview(entry.text)}
          </AppText>
          {caption && (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          )}
        </Touchable>
        {children}
      </View>
    </SwipeToDeleteRow>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', paddingRight: 4},
  texts: {
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 56,
    paddingLeft: 14,
    paddingVertical: 10,
  },
});
