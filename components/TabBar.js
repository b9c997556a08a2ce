import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useKeyboardEvent from '../hooks/useKeyboardEvent.js';
import useTheme from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const TABS = {
  index: {icon: 'home', labelKey: 'tabs.home'},
  tutorial: {icon: 'school', labelKey: 'tabs.tutorial'},
  settings: {icon: 'settings', labelKey: 'tabs.settings'},
};

/** Hidden while the keyboard is open, to leave small screens room for the field. */
export default function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const colors = useTheme();
  // Not Keyboard.isVisible(): the runtime outlives the Activity, and that value
  // stays true if an earlier Activity ended while the keyboard was shown.
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);
  useKeyboardEvent('keyboardDidShow', () => setIsKeyboardVisible(true));
  useKeyboardEvent('keyboardDidHide', () => setIsKeyboardVisible(false));

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {state.routes.map((route, index) => {
        const {icon, labelKey} = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}>
            <Icon name={icon} color={color} />
            <AppText variant="caption" color={color} isBold={isSelected}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, flexDirection: 'row'},
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: 1,
    justifyContent: 'center',
    minHeight: 58,
  },
});
