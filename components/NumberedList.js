import {StyleSheet, View} from 'react-native';
import AppText from './AppText.js';
import Badge from './Badge.js';

export default function NumberedList({items}) {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={item} style={styles.row}>
          <Badge label={index + 1} />
          <AppText variant="label" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 12},
  row: {alignItems: 'flex-start', flexDirection: 'row', gap: 12},
  text: {flex: 1, paddingTop: 1},
});
