import {collectErrors} from '../automation/collectErrors.js';
import {openPhone} from '../automation/openPhone.js';
import {parseScreenSize} from '../phone/phoneState.js';

const ANIMATION_MS = 700;
const ACTION_TIMEOUT_MS = 20000;
const LOAD_TIMEOUT_MS = 180000;

/** Runs in the page: enlarges the app's text as Android's font size setting does. */
function scaleFonts(fontScale) {
  function scaleNewElements() {
    for (const element of document.querySelectorAll(
      '#bopomelo :is([dir="auto"], input, textarea)',
    )) {
      const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
      // Text that sets its size inline is fixed-size artwork.
      if (fontFamily.includes('Raleway') && !element.style.fontSize) {
        element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
      }
    }
  }
  new MutationObserver(scaleNewElements).observe(document, {
    childList: true,
    subtree: true,
  });
}

/** Returns `{png, errors}` for `scene` in one variant. */
export async function captureScene({browser, baseURL, scene, variant}) {
  const {screenSize, theme, language, fontScale = 1} = variant;
  const page = await browser.newPage({
    baseURL,
    viewport: parseScreenSize(screenSize),
    colorScheme: theme,
    locale: language,
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  const errors = collectErrors(page);

  try {
    if (fontScale !== 1) {
      await page.addInitScript(scaleFonts, fontScale);
    }
    page.setDefaultTimeout(LOAD_TIMEOUT_MS);
    const controls = await openPhone(page, {
      ...scene,
      phone: {fontScale, ...scene.phone},
      settings: {language, ...scene.settings},
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await scene.act?.(controls);
    await page.waitForTimeout(ANIMATION_MS);
  } catch (error) {
    errors.push(error.message);
  }

  const png = await page.screenshot();
  await page.close();
  return {png, errors};
}
