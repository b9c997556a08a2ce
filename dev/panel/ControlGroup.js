import {StyleSheet} from 'react-native';
import Section from '../../components/Section.js';

export default function ControlGroup(sectionProps) {
  return <Section style={styles.group} {...sectionProps} />;
}

const styles = StyleSheet.create({group: {gap: 6, padding: 12}});
