import {StyleSheet, View} from 'react-native';
import useTheme from '../hooks/useTheme.js';

export default function Divider() {
  const colors = useTheme();

  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

const styles = StyleSheet.create({divider: {height: 1, marginHorizontal: 14}});
