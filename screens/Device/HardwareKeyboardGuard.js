import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card.js';
import StatusView from '../../components/StatusView.js';
import useImeProblem from '../../hooks/useImeProblem.js';
import useInputState from '../../store/useInputState.js';

/**
 * Renders `children` only with a hardware keyboard, since their hidden input
 * would raise the soft keyboard. The check can be skipped, for a ROM that does
 * not report its keyboard.
 */
export default function HardwareKeyboardGuard({children}) {
  const {t} = useTranslation('device');
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const imeProblem = useImeProblem();
  const [isSkipped, setIsSkipped] = useState(false);

  // Only the current input method learns of a keyboard; `children` explain that.
  if (hasHardwareKeyboard || imeProblem || isSkipped) {
    return children;
  }

  return (
    <Card>
      <StatusView
        icon="keyboard"
        iconVariant="neutral"
        title={t('noKeyboard.title')}
        message={t('noKeyboard.message')}
        actionLabel={t('noKeyboard.action')}
        onAction={() => setIsSkipped(true)}
      />
    </Card>
  );
}
