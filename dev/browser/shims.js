// Fills the gaps between react-native-web and Android that the app runs into.

import {Appearance, BackHandler, Dimensions, Keyboard} from 'react-native';

const FONT_FILES = {
  400: require('@expo-google-fonts/raleway/500Medium/Raleway_500Medium.ttf'),
  700: require('@expo-google-fonts/raleway/700Bold/Raleway_700Bold.ttf'),
};

const DRAG_THRESHOLD = 20;

const backListeners = new Set();

/** Runs the Back listeners, newest first. Returns whether one handled the press. */
export function dispatchBackPress() {
  return [...backListeners].reverse().some(listener => listener());
}

/** On the phone, app.json embeds the same files. */
function installFonts() {
  for (const [weight, url] of Object.entries(FONT_FILES)) {
    const fontFace = new FontFace('Raleway', `url(${url})`, {weight});
    document.fonts.add(fontFace);
    fontFace.load();
  }
}

/** Chromium scrolls a clipping View to reveal a field in a sheet that is still opening. */
function preventClipScrolling() {
  document.addEventListener(
    'scroll',
    ({target}) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === 'hidden'
      ) {
        target.scrollTop = 0;
      }
    },
    {capture: true},
  );
}

/** A mouse drag ends in a click, whereas a swipe on Android cancels the press. */
function preventClickAfterDrag() {
  let startX = 0;
  document.addEventListener(
    'pointerdown',
    event => {
      startX = event.clientX;
    },
    {capture: true},
  );
  document.addEventListener(
    'click',
    event => {
      if (
        event.pointerType === 'mouse' &&
        Math.abs(event.clientX - startX) > DRAG_THRESHOLD
      ) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}

function installKeyboardEvents(imeStore) {
  Keyboard.addListener = (eventName, listener) => ({
    remove: imeStore.subscribe(({isWindowShown}, previousState) => {
      const currentEventName = isWindowShown
        ? 'keyboardDidShow'
        : 'keyboardDidHide';
      if (
        isWindowShown !== previousState.isWindowShown &&
        eventName === currentEventName
      ) {
        listener({endCoordinates: {height: 0}});
      }
    }),
  });
}

/** `getDisplay` returns the values of Dimensions that differ from the browser window's. */
export function installShims({imeStore, getDisplay}) {
  installFonts();
  preventClickAfterDrag();
  preventClipScrolling();
  installKeyboardEvents(imeStore);
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>input, textarea {outline: none}</style>',
  );

  Appearance.setColorScheme = () => {};

  BackHandler.addEventListener = (_eventName, listener) => {
    backListeners.add(listener);
    return {remove: () => backListeners.delete(listener)};
  };

  const getBrowserDimensions = Dimensions.get;
  Dimensions.get = name => ({...getBrowserDimensions(name), ...getDisplay()});
}
