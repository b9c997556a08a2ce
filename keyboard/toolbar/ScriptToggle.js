import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import useSetting from '../../store/useSetting.js';
import PillToggle from '../controls/PillToggle.js';

/** Two one-character pills and the toggle's margins. */
export const SCRIPT_TOGGLE_WIDTH = 80;

function ScriptToggle() {
  const {t} = useTranslation('keyboard');
  const [script, setScript] = useSetting('script');
  const options = [
    {value: 'trad', text: '繁', label: t('toolbar.traditional')},
    {value: 'simp', text: '简', label: t('toolbar.simplified')},
  ];

  return <PillToggle options={options} value={script} onChange={setScript} />;
}

export default memo(ScriptToggle);
