import {View} from 'react-native';

/**
 * TalkBack announces changes to its children. On Android, Text and ScrollView
 * ignore `aria-live`, and view flattening moves a plain View's children out of it.
 */
export default function LiveRegion(viewProps) {
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
