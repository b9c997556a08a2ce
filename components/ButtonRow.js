import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/** Buttons side by side; they wrap when their labels do not fit. */
export default function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  cell: {flexGrow: 1, maxWidth: '100%', minWidth: '40%'},
});
