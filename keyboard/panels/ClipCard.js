import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '../../components/Touchable.js';
import useTheme from '../../hooks/useTheme.js';
import {getClipPreview} from '../../services/clipboard/clipText.js';
import StripButton from '../controls/StripButton.js';
import KeyboardText from '../text/KeyboardText.js';
import useTouchController from '../touch/useTouchController.js';
import ClipActions from './ClipActions.js';

/** A tap inserts the clip. Its corner button, or a long press, offers pin and delete. */
function ClipCard({text, pinned, keyHint, index, isFocused}) {
  const {t} = useTranslation('keyboard');
  const colors = useTheme();
  const {selectPanelItem} = useTouchController();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const preview = getClipPreview(text);

  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.key,
          borderColor: isFocused ? colors.accentText : colors.key,
        },
      ]}>
      {isMenuOpen ? (
        <ClipActions
          index={index}
          pinned={pinned}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : (
        <>
          <Touchable
            testID={`panelItem-${index}`}
            aria-label={preview}
            aria-selected={isFocused}
            onPress={() => selectPanelItem(index)}
            onLongPress={() => setIsMenuOpen(true)}
            style={styles.content}>
            {keyHint && (
              <KeyboardText
                size={10}
                color="secondaryText"
                isBold
                style={styles.hint}>
                {keyHint.toUpperCase()}
              </KeyboardText>
            )}
            <KeyboardText size={13} numberOfLines={2} style={styles.text}>
              {preview}
            </KeyboardText>
          </Touchable>
          <StripButton
            testID={`clipMenu-${index}`}
            icon={pinned ? 'push-pin' : 'more-vert'}
            iconSize={18}
            color={pinned ? 'accentText' : 'secondaryText'}
            label={t('clipboard.actions')}
            onPress={() => setIsMenuOpen(true)}
            style={styles.menuButton}
          />
        </>
      )}
    </View>
  );
}

export default memo(ClipCard);

const styles = StyleSheet.create({
  card: {
    borderRadius: 9,
    borderWidth: 1.5,
    flex: 1,
    flexDirection: 'row',
    margin: 2.5,
  },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    paddingLeft: 9,
  },
  hint: {flexShrink: 0, width: 16},
  text: {flex: 1, lineHeight: 16, minWidth: 0},
  menuButton: {width: 32},
});
