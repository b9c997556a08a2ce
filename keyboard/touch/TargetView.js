import {StyleSheet, View} from 'react-native';
import useTouchController from './useTouchController.js';

/**
 * Positions a target of a TouchSurface, and makes it a node that TalkBack can
 * activate. The 'keyboardkey' role lets TalkBack type when the finger lifts.
 */
export default function TargetView({target, label, longPressLabel, children}) {
  const {performAction} = useTouchController();
  const {id, frame, action, longPressAction} = target;

  return (
    <View
      testID={id}
      accessible
      accessibilityRole="keyboardkey"
      aria-label={label}
      accessibilityActions={[
        {name: 'activate'},
        ...(longPressAction
          ? [{name: 'longpress', label: longPressLabel}]
          : []),
      ]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        performAction(actionName === 'longpress' ? longPressAction : action)
      }
      style={[styles.target, frame]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({target: {position: 'absolute'}});
