// Renders the launcher icons and the splash image in assets/img/ from the pomelo mark.

import {chromium} from '@playwright/test';
import PALETTES from '../assets/constants/colors.js';
import POMELO_PATHS from '../assets/constants/pomeloPaths.js';
import {getLaunchOptions} from '../dev/automation/chromium.js';

const IMAGE_SIZE = 1024;
const {accent, background, leaf} = PALETTES.dark;

/** `margin` is in the mark's units. An adaptive icon must fit the central 61% circle. */
const IMAGES = {
  'icon.png': {margin: 18, backgroundColor: background},
  'adaptive-icon.png': {margin: 48},
  'monochrome-icon.png': {margin: 48, fruitColor: 'white', leafColor: 'white'},
  'splash-icon.png': {margin: 2},
};

function createSvg({
  margin,
  backgroundColor = 'transparent',
  fruitColor = accent,
  leafColor = leaf,
}) {
  const boxSize = 100 + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${boxSize} ${boxSize}" style="position: fixed; inset: 0; background: ${backgroundColor}">
    <mask id="symbol">
      <rect width="100" height="100" fill="white"/>
      <path d="${POMELO_PATHS.symbol}" fill="none" stroke="black" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <path d="${POMELO_PATHS.fruit}" fill="${fruitColor}" mask="url(#symbol)"/>
    <path d="${POMELO_PATHS.leaf}" fill="${leafColor}"/>
  </svg>`;
}

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage({
  viewport: {width: IMAGE_SIZE, height: IMAGE_SIZE},
});
for (const [fileName, image] of Object.entries(IMAGES)) {
  await page.setContent(createSvg(image));
  await page.screenshot({path: `assets/img/${fileName}`, omitBackground: true});
}
await browser.close();
