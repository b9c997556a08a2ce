/** `lastRelease` is `{key, eventTime}` of the last key-up, or null. */
export function isBounce(lastRelease, {key, eventTime}, debounceMs) {
  return (
    debounceMs > 0 &&
    lastRelease?.key === key &&
    eventTime - lastRelease.eventTime < debounceMs
  );
}
