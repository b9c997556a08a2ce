import TouchSurface from '../touch/TouchSurface.js';
import BarContent from './BarContent.js';

/** Reads no state, because each render of a TouchSurface reconfigures its native handler. */
export default function CandidateBar({left, width, height}) {
  return (
    <TouchSurface surface="bar" style={{width, height}}>
      <BarContent left={left} width={width} height={height} />
    </TouchSurface>
  );
}
