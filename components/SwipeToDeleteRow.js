import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {CARD_RADIUS} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import AppButton from './AppButton.js';

/**
 * A rounded row that reveals Delete when swiped left. TalkBack and hardware
 * keys cannot swipe, so the caller also offers deletion in the row's sheet.
 */
export default function SwipeToDeleteRow({onDelete, children}) {
  const {t} = useTranslation();
  const colors = useTheme();

  function renderDeleteButton() {
    return (
      <View aria-hidden>
        <AppButton
          testID="swipeDeleteButton"
          variant="danger"
          icon="delete"
          label={t('delete')}
          tabIndex={-1}
          onPress={() => onDelete()}
          style={styles.deleteButton}
        />
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.row}
      childrenContainerStyle={{backgroundColor: colors.surface}}>
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: {borderRadius: CARD_RADIUS},
  deleteButton: {borderRadius: 0, flex: 1, paddingHorizontal: 18},
});
