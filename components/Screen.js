import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
} from '../assets/constants/dimensions.js';
import Background from './Background.js';
import ScreenHeader from './ScreenHeader.js';

// The tab bar pads the bottom edge itself.
const TAB_EDGES = ['top', 'left', 'right'];

/**
 * The frame of every screen. With `isScrollable` false the children get the
 * whole area, unpadded, for a list of their own. `overlay` is drawn above them.
 */
export default function Screen({
  title,
  headerRight,
  isTab = false,
  isScrollable = true,
  overlay,
  children,
}) {
  return (
    <Background>
      <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.fill}>
        <View style={styles.column}>
          {title && (
            <ScreenHeader title={title} hasBackButton={!isTab}>
              {headerRight}
            </ScreenHeader>
          )}
          {isScrollable ? (
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {overlay}
        </View>
      </SafeAreaView>
    </Background>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    alignSelf: 'center',
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: '100%',
  },
  content: {flexGrow: 1, gap: 12, padding: SCREEN_PADDING, paddingTop: 4},
});
