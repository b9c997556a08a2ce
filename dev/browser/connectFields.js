import {createDomEditor, inferFieldType} from './createDomEditor.js';

function isPhoneField(element) {
  return element.matches('#phone input, #phone textarea');
}

/** Starts an input session for whichever field of the simulated phone has focus. */
export function connectFields({simulator, phoneStore}) {
  document.addEventListener('focusin', ({target}) => {
    if (isPhoneField(target)) {
      const isOwnApp = !target.closest('#sampleChat');
      const fieldType = isOwnApp
        ? inferFieldType(target)
        : phoneStore.getState().fieldType;
      simulator.focusEditor(createDomEditor(target, {fieldType, isOwnApp}));
    }
  });

  function finishInputIfBlurred() {
    if (simulator.getEditor() && !isPhoneField(document.activeElement)) {
      simulator.blurEditor();
    }
  }
  document.addEventListener('focusout', finishInputIfBlurred);
  // Removing a focused element fires no focusout.
  new MutationObserver(finishInputIfBlurred).observe(document.body, {
    childList: true,
    subtree: true,
  });

  // As on Android, only another field takes the focus from a field.
  document.addEventListener('mousedown', event => {
    if (
      !event.target.matches('#phone input, #phone textarea, select, option')
    ) {
      event.preventDefault();
    }
  });

  document.addEventListener('click', ({target}) => {
    if (isPhoneField(target) && simulator.getEditor()) {
      simulator.store.setState({isWindowShown: true});
      simulator.reportSelection();
    }
  });
}
