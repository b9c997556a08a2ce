import useServices from '../hooks/useServices.js';
import useSettings from './useSettings.js';

/** Returns `[value, setValue]` for one setting. */
export default function useSetting(settingKey) {
  const {settings} = useServices();
  const value = useSettings(state => state[settingKey]);
  return [value, nextValue => settings.update({[settingKey]: nextValue})];
}
