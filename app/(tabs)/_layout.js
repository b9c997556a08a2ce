import {Redirect} from 'expo-router';
import {Tabs} from 'expo-router/js-tabs';
import TabBar from '../../components/TabBar.js';
import useSettings from '../../store/useSettings.js';

export default function TabLayout() {
  const isSetupComplete = useSettings(state => state.isSetupComplete);

  if (!isSetupComplete) {
    return <Redirect href="/setup" />;
  }
  return (
    <Tabs
      screenOptions={{headerShown: false}}
      tabBar={tabBarProps => <TabBar {...tabBarProps} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="tutorial" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
