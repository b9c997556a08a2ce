import useSetting from '../store/useSetting.js';
import SwitchRow from './SwitchRow.js';

export default function SettingSwitch({settingKey, ...rowProps}) {
  const [value, setValue] = useSetting(settingKey);

  return <SwitchRow value={value} onChange={setValue} {...rowProps} />;
}
