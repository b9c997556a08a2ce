/**
 * What our own screens ask of the keyboard. It applies only while one of the
 * app's editors has focus, so a screen never sees keys typed in another app.
 * `onChange` runs after each registration and removal.
 */
export function createScreenHooks({isOwnEditorFocused, onChange}) {
  const keyConsumers = new Set();
  const practices = new Set();

  function addEntry(entries, entry) {
    entries.add(entry);
    onChange();
    return () => {
      if (entries.delete(entry)) {
        onChange();
      }
    };
  }

  /** The newest entry belongs to the topmost screen. */
  function getActiveEntry(entries) {
    return entries.size > 0 && isOwnEditorFocused() ? [...entries].pop() : null;
  }

  return {
    registerKeyConsumer: consumer => addEntry(keyConsumers, consumer),
    startPractice: practice => addEntry(practices, practice),
    getKeyConsumer: () => getActiveEntry(keyConsumers),
    getPractice: () => getActiveEntry(practices),
  };
}
