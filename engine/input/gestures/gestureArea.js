/** `area` is 'bar' or 'keys'; a touch-sensitive keyboard counts as 'keys'. */
export function isGestureAreaActive({gestureOn, gestureArea}, area) {
  return gestureOn && (gestureArea === 'both' || gestureArea === area);
}
