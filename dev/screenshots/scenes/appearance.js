import COLOUR_PRESETS from '../../../assets/constants/colourPresets.js';

function openPicker({page, t}, colourKey) {
  return page.getByLabel(t(`appearance:colours.${colourKey}`)).click();
}

const SCREEN_SCENES = [
  {name: 'appearance'},
  {
    name: 'appearance-end',
    settings: {colourScheme: COLOUR_PRESETS[1], softLayoutId: 'dachen'},
    act: ({page, t}) =>
      page.getByLabel(t('appearance:reset.button')).scrollIntoViewIfNeeded(),
  },
  {name: 'appearance-picker', act: controls => openPicker(controls, 'keyBg')},
  {
    name: 'appearance-unreadable',
    async act({page, t}) {
      await openPicker({page, t}, 'barText');
      await page.getByLabel(t('appearance:hex.label')).fill('#9a6b2f');
      await page.getByLabel(t('appearance:hex.label')).blur();
      await page
        .getByLabel(t('appearance:contrast.saveAnyway'))
        .scrollIntoViewIfNeeded();
    },
  },
].map(scene => ({...scene, path: '/appearance'}));

const PRESET_SCENES = COLOUR_PRESETS.map(colourScheme => ({
  name: `appearance-preset-${colourScheme.id}`,
  settings: {colourScheme},
  phone: {hasHardwareKeyboard: false},
  act: ({page}) => page.getByTestId('softKey-t').tap(),
}));

export default [...SCREEN_SCENES, ...PRESET_SCENES];
