import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon.js';
import useServices from '../../hooks/useServices.js';
import useInputState from '../../store/useInputState.js';
import StripButton from '../controls/StripButton.js';
import KeyboardText from '../text/KeyboardText.js';
import {getAvailableEms, truncateStart} from '../text/textWidth.js';

const FONT_SIZE = 17;

/** The icon, its margins and the close button. */
const CONTROLS_WIDTH = 84;

/** The top row of the strip while calculating. It keeps the end of the expression visible. */
export default function CalculatorRow({width}) {
  const {t} = useTranslation('keyboard');
  const {inputController} = useServices();
  const expressionText = useInputState(state => state.expressionText);

  return (
    <>
      <Icon name="calculate" size={21} color="accentText" style={styles.icon} />
      <KeyboardText
        testID="calculatorBox"
        aria-label={expressionText}
        size={FONT_SIZE}
        ellipsizeMode="head"
        style={styles.expression}>
        {truncateStart(
          expressionText,
          getAvailableEms(width - CONTROLS_WIDTH, FONT_SIZE),
        )}
      </KeyboardText>
      <StripButton
        icon="close"
        label={t('calculator.close')}
        onPress={() => inputController.toggleCalculator()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  icon: {marginLeft: 11, marginRight: 10},
  expression: {flex: 1},
});
