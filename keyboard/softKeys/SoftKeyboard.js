import {useMemo} from 'react';
import useInputState from '../../store/useInputState.js';
import useSettings from '../../store/useSettings.js';
import useTouchState from '../touch/useTouchState.js';
import KeyGrid from './KeyGrid.js';
import {createLayer, getRequiredLayerId} from './layers.js';

export default function SoftKeyboard({width, height}) {
  const language = useInputState(state => state.language);
  const field = useInputState(state => state.field);
  const softLayoutId = useSettings(state => state.softLayoutId);
  const chosenLayerId = useTouchState(state => state.layerId);
  const layerId = useInputState(getRequiredLayerId) ?? chosenLayerId;
  const rows = useMemo(
    () => createLayer(layerId, {language, field, softLayoutId}),
    [layerId, language, field, softLayoutId],
  );

  return <KeyGrid surface="keys" rows={rows} width={width} height={height} />;
}
