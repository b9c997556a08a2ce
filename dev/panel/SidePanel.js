import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import AppText from '../../components/AppText.js';
import KeyChart from '../../components/KeyChart/KeyChart.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import useTheme from '../../hooks/useTheme.js';
import BluetoothControls from './BluetoothControls.js';
import PermissionControls from './PermissionControls.js';
import PhoneControls from './PhoneControls.js';

const APP_OPTIONS = [
  {value: 'chat', label: 'Sample chat'},
  {value: 'bopomelo', label: 'Bopomelo app'},
];

export default function SidePanel({phone}) {
  const colors = useTheme();
  const foregroundApp = useStore(phone.store, state => state.foregroundApp);

  return (
    <ScrollView
      style={{
        backgroundColor: colors.background,
        colorScheme: colors.isDark ? 'dark' : 'light',
        accentColor: colors.accentText,
      }}
      contentContainerStyle={styles.content}>
      <SegmentedControl
        label="Foreground app"
        options={APP_OPTIONS}
        value={foregroundApp}
        onChange={phone.switchApp}
      />
      <KeyChart />
      <AppText variant="caption" color="secondaryText">
        Type S U C L, then Space, for 你好. Right Alt is Sym, and ` is the
        phone’s currency or Fn key.
      </AppText>
      <View style={styles.columns}>
        <View style={styles.column}>
          <PhoneControls phone={phone} />
          <BluetoothControls platform={phone.platform} />
        </View>
        <View style={styles.column}>
          <PermissionControls platform={phone.platform} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10, padding: 16},
  columns: {flexDirection: 'row', gap: 10},
  column: {flex: 1, gap: 8},
});
