import {collectErrors} from '../automation/collectErrors.js';
import {openPhone} from '../automation/openPhone.js';
import {parseScreenSize} from '../phone/phoneState.js';

const ANIMATION_MS = 700;
const ACTION_TIMEOUT_MS = 20000;
const LOAD_TIMEOUT_MS = 180000;

/**
 * Runs in the page: enlarges the app's text as Android's font size setting does.
 * Icons and keycaps set their size inline, and keep it.
 */
function scaleFonts(fontScale) {
  const {sheet} = document.getElementById('react-native-stylesheet');
  for (const {selectorText, style} of [...sheet.cssRules]) {
    for (const property of ['font-size', 'line-height']) {
      const value = style?.getPropertyValue(property);
      if (selectorText?.startsWith('.r-') && value.endsWith('px')) {
        sheet.insertRule(
          `#bopomelo ${selectorText} {${property}: calc(${value} * ${fontScale})}`,
          sheet.cssRules.length,
        );
      }
    }
  }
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
    page.setDefaultTimeout(LOAD_TIMEOUT_MS);
    const controls = await openPhone(page, {
      ...scene,
      phone: {fontScale, ...scene.phone},
      settings: {language, ...scene.settings},
    });
    await page.evaluate(scaleFonts, fontScale);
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
