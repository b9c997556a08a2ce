import {StyleSheet, View} from 'react-native';
import useTheme from '../../hooks/useTheme.js';
import PictureKey from './PictureKey.js';

/**
 * A schematic of the profile's keyboard. `describeKey(key)` returns the
 * highlight props of each PictureKey; `children` are drawn above the keys.
 */
export default function KeyboardPicture({profile, describeKey, children}) {
  const colors = useTheme();
  const columnCount = Math.max(...profile.keyRows.map(row => row.length));

  return (
    <View
      aria-hidden
      style={[
        styles.body,
        {backgroundColor: colors.keyboard, borderColor: colors.track},
      ]}>
      {children}
      {profile.keyRows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({key, keycap, keyCode}) => (
            <PictureKey
              key={keyCode}
              keycap={keycap}
              flex={key === 'Space' ? getSpaceFlex(row, columnCount) : 1}
              {...describeKey(key)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Space takes about half of the row's spare width, and at least two columns. */
function getSpaceFlex(row, columnCount) {
  return Math.max(2, 1 + (columnCount - row.length) / 2);
}

const styles = StyleSheet.create({
  body: {
    alignSelf: 'center',
    borderBottomLeftRadius: 22,
    borderBottomRightRadius: 22,
    borderRadius: 10,
    borderWidth: 2,
    gap: 7,
    maxWidth: 380,
    padding: 7,
    paddingBottom: 14,
    width: '100%',
  },
  row: {flexDirection: 'row', gap: 3},
});
