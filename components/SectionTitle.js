import {StyleSheet} from 'react-native';
import AppText from './AppText.js';

export default function SectionTitle({children}) {
  return (
    <AppText
      variant="label"
      color="accentText"
      isBold
      role="heading"
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({title: {marginHorizontal: 2, marginTop: 4}});
