import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import AppButton from './AppButton.js';

/** ReanimatedSwipeable gives its `translation` only to an action, so this one copies it to `swipeOffset`. */
export default function SwipeDeleteButton({translation, swipeOffset, onPress}) {
  const {t} = useTranslation();

  useAnimatedReaction(
    () => translation.get(),
    offset => swipeOffset.set(offset),
  );

  return (
    <View aria-hidden>
      <AppButton
        testID="swipeDeleteButton"
        variant="danger"
        icon="delete"
        label={t('delete')}
        tabIndex={-1}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: 0, flex: 1, paddingHorizontal: 18},
});
