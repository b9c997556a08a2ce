import {createI18n} from '../../services/i18n.js';
import {PHONE_STATE_KEY} from '../phone/phoneState.js';
import {parseKeyScript} from '../replay/keyScript.js';

/** Key name -> Playwright's name, where they differ. */
const LAPTOP_KEYS = {
  Shift: 'ShiftLeft',
  RightShift: 'ShiftRight',
  Alt: 'AltLeft',
  Sym: 'AltRight',
  Ctrl: 'ControlLeft',
  Currency: 'Backquote',
  Fn: 'Backquote',
  Up: 'ArrowUp',
  Down: 'ArrowDown',
  Left: 'ArrowLeft',
  Right: 'ArrowRight',
};

/** Runs in the page. A reload keeps whatever the app has stored since. */
function seedStorage(items) {
  if (localStorage.length === 0) {
    Object.entries(items).forEach(([key, value]) =>
      localStorage.setItem(key, JSON.stringify(value)),
    );
  }
}

/**
 * Opens the simulated phone in a Playwright `page`: the app at `path`, or the
 * sample chat without one. `phone` overrides DEFAULT_PHONE_STATE, and
 * `prepare({services, platform})` runs in the page before `path` opens.
 */
export async function openPhone(page, {path, settings, phone, prepare} = {}) {
  const allSettings = {isSetupComplete: true, language: 'en', ...settings};

  function runInPage(callback) {
    return page.evaluate(
      `(${callback})({services: phone.startup.store.getState().services, platform: phone.platform, phone})`,
    );
  }

  async function pressKeys(script) {
    for (const {intervalMs, keyNames} of parseKeyScript(script)) {
      await page.waitForTimeout(intervalMs);
      await page.keyboard.press(
        keyNames.map(name => LAPTOP_KEYS[name] ?? name).join('+'),
      );
    }
    await runInPage(({services}) => services.inputController.waitUntilIdle());
  }

  await page.addInitScript(seedStorage, {
    ...allSettings,
    [PHONE_STATE_KEY]: {foregroundApp: path ? 'bopomelo' : 'chat', ...phone},
  });
  // Keeps Metro from reloading the page when a file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto('/');
  await page
    .locator('#bopomelo [role="heading"]')
    .first()
    .waitFor({state: 'attached'});
  if (prepare) {
    await runInPage(prepare);
  }
  if (path) {
    await page.evaluate(routePath => window.phone.openRoute(routePath), path);
  }

  return {page, t: createI18n(allSettings.language).t, pressKeys, runInPage};
}
