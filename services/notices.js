import {createStore} from 'zustand/vanilla';

/**
 * Problems that the user has yet to see, oldest first. A code is a key of the
 * `notices` strings. The keyboard shows them inline, and the app as toasts.
 */
export function createNotices() {
  const store = createStore(() => ({codes: []}));

  function show(code) {
    const {codes} = store.getState();
    if (!codes.includes(code)) {
      store.setState({codes: [...codes, code]});
    }
  }

  function dismiss(code) {
    store.setState(({codes}) => ({
      codes: codes.filter(pendingCode => pendingCode !== code),
    }));
  }

  return {store, show, dismiss};
}
