// Writes screenshots/<scene>.png: each scene in scenes/, with its variants side by side.
// Options: --only <pattern>, --variants <count>, --url <running dev server>.

import {chromium} from '@playwright/test';
import {readdir} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {getLaunchOptions} from '../automation/chromium.js';
import {startDevServer} from '../automation/devServer.js';
import {captureScene} from './captureScene.js';

const VARIANTS = [
  {screenSize: '411x617', theme: 'dark', language: 'zh-TW'},
  {screenSize: '360x360', theme: 'light', language: 'en'},
  {screenSize: '412x915', theme: 'light', language: 'zh-TW'},
  {screenSize: '411x617', theme: 'dark', language: 'en', fontScale: 1.3},
  {screenSize: '800x360', theme: 'dark', language: 'en'},
];

/** Where each variant goes on the sheet, as [left, top]. */
const SHEET_POSITIONS = [
  [12, 12],
  [435, 12],
  [1231, 12],
  [807, 12],
  [12, 641],
];

async function loadScenes(namePattern) {
  const directory = new URL('scenes/', import.meta.url);
  const modules = await Promise.all(
    (await readdir(directory)).map(
      fileName => import(new URL(fileName, directory)),
    ),
  );
  return modules
    .flatMap(module => module.default)
    .filter(scene => namePattern.test(scene.name));
}

async function writeSheet(browser, sceneName, captures) {
  const images = captures.map(({png}, index) => {
    const [left, top] = SHEET_POSITIONS[index];
    return `<img srcset="data:image/png;base64,${png.toString('base64')} 2x" style="position: absolute; left: ${left}px; top: ${top}px; padding: 0 12px 12px 0">`;
  });
  const page = await browser.newPage({viewport: {width: 1, height: 1}});
  await page.setContent(`<body style="background: #76787b">${images.join('')}`);
  await page.screenshot({path: `screenshots/${sceneName}.png`, fullPage: true});
  await page.close();
}

const {values: options} = parseArgs({
  options: {
    only: {type: 'string', default: ''},
    variants: {type: 'string', default: String(VARIANTS.length)},
    url: {type: 'string'},
  },
});
const baseURL = options.url ?? (await startDevServer());
const browser = await chromium.launch(getLaunchOptions());

for (const scene of await loadScenes(new RegExp(options.only))) {
  const captures = [];
  for (const variant of VARIANTS.slice(0, Number(options.variants))) {
    captures.push(await captureScene({browser, baseURL, scene, variant}));
  }
  await writeSheet(browser, scene.name, captures);
  console.log(`screenshots/${scene.name}.png`);
  for (const error of new Set(captures.flatMap(capture => capture.errors))) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}

await browser.close();
