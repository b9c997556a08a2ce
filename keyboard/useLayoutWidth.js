import {useState} from 'react';
import {DEFAULT_WIDTH} from './metrics.js';

/** Returns `[width, onLayout]`. A hidden view, which measures 0, keeps its last width. */
export default function useLayoutWidth() {
  const [width, setWidth] = useState(DEFAULT_WIDTH);

  function handleLayout({nativeEvent: {layout}}) {
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return [width, handleLayout];
}
