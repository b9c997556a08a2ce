import {useMemo} from 'react';
import ThemedArea from '../theme/ThemedArea.js';
import TouchSurface from '../touch/TouchSurface.js';
import useTouchTargets from '../touch/useTouchTargets.js';
import {layOutKeys} from './keyLayout.js';
import KeyPreview from './KeyPreview.js';
import SoftKey from './SoftKey.js';

export default function KeyGrid({surface, rows, width, height}) {
  const softKeys = useMemo(
    () => layOutKeys(rows, {width, height}),
    [rows, width, height],
  );
  useTouchTargets(surface, softKeys);

  return (
    <ThemedArea area="keys">
      <TouchSurface surface={surface} style={{height}}>
        {softKeys.map((softKey, index) => (
          // Keyed by index, so that a layer change reuses the native views.
          <SoftKey key={index} softKey={softKey} />
        ))}
      </TouchSurface>
      <KeyPreview keyboardWidth={width} />
    </ThemedArea>
  );
}
