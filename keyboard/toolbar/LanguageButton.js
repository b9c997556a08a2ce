import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Touchable from '../../components/Touchable.js';
import useServices from '../../hooks/useServices.js';
import useInputState from '../../store/useInputState.js';
import {ICON_BUTTON_WIDTH} from '../controls/StripButton.js';
import KeyboardText from '../text/KeyboardText.js';

/** Shows the language and switches it. A long press offers the other input methods. */
export default function LanguageButton() {
  const {t} = useTranslation('keyboard');
  const {inputController, imeBridge} = useServices();
  const language = useInputState(state => state.language);
  const isDirect = useInputState(state => state.field.isDirect);

  return (
    <Touchable
      aria-label={t(`switchFrom.${language}`)}
      testID="languageButton"
      disabled={isDirect}
      onPress={() => inputController.toggleLanguage()}
      onLongPress={() => imeBridge.showInputMethodPicker()}
      style={styles.button}>
      <KeyboardText
        size={language === 'chinese' ? 18 : 15}
        color="accentText"
        isBold>
        {t(`languageMarks.${language}`)}
      </KeyboardText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: ICON_BUTTON_WIDTH,
  },
});
