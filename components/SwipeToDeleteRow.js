import {StyleSheet} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {CARD_RADIUS} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import SwipeDeleteButton from './SwipeDeleteButton.js';

/**
 * A rounded row that reveals Delete when swiped left. TalkBack and hardware
 * keys cannot swipe, so the caller also offers deletion in the row's sheet.
 */
export default function SwipeToDeleteRow({onDelete, children}) {
  const colors = useTheme();
  const swipeOffset = useSharedValue(0);
  // The content stays in place, so that the user sees what Delete removes.
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -swipeOffset.get()}],
  }));

  function renderDeleteButton(_, translation) {
    return (
      <SwipeDeleteButton
        translation={translation}
        swipeOffset={swipeOffset}
        onPress={() => onDelete()}
      />
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.row}
      childrenContainerStyle={[
        styles.cover,
        {backgroundColor: colors.surface},
      ]}>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: {borderRadius: CARD_RADIUS},
  cover: {overflow: 'hidden'},
});
