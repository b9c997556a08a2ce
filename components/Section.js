import {StyleSheet, View} from 'react-native';
import Card from './Card.js';
import SectionTitle from './SectionTitle.js';

/** A card under a title. */
export default function Section({title, ...cardProps}) {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <Card {...cardProps} />
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: 8}});
