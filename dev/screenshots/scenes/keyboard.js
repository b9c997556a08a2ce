const TOUCHSCREEN = {hasHardwareKeyboard: false};

/** The longest timeout, so that a slow machine still makes a double tap. */
const MULTI_TAP_MS = 1500;

const SHORT_SENTENCE_KEYS = 'j i v u l l t t z o o';
const LONG_SENTENCE_KEYS =
  'j i a p a u n n w w u o o j o o g l l y i i w w i i q o t t k t o o r u o o a u o o';

async function addSampleClips({services, platform}) {
  const {simulator} = platform.imeModule;
  ['我快到了，再等我五分鐘', '收到，謝謝！'].forEach(text =>
    services.clipboard.addFavourite(text),
  );
  [
    'https://example.com/recipes/pomelo-honey-tea?servings=4',
    '雞蛋、牛奶、文旦兩顆',
    'Room 601, Thursday',
    '取貨編號 4821',
    '明天下午三點在二號出口見',
  ].forEach(text => simulator.copyText(text));
  await simulator.waitUntilIdle();
}

async function fillFavourites({services, platform}) {
  const {simulator} = platform.imeModule;
  let favouriteCount = 0;
  while (services.clipboard.addFavourite(`常用 ${favouriteCount}`) === null) {
    favouriteCount += 1;
  }
  simulator.copyText('取貨編號 4821');
  await simulator.waitUntilIdle();
}

function createTypingAct(script) {
  return ({pressKeys}) => pressKeys(script);
}

/** `script` is the names of soft keys, separated by spaces. */
function createTappingAct(script) {
  return async ({page}) => {
    for (const name of script.split(' ')) {
      await page.getByTestId(`softKey-${name}`).tap();
    }
  };
}

function pressToolbarButton({page, t}, name) {
  return page
    .getByTestId('keyboard')
    .getByLabel(t(`keyboard:toolbar.${name}`))
    .tap();
}

async function holdTarget({page}, testId) {
  await page.getByTestId(testId).hover();
  await page.mouse.down();
}

const STRIP_SCENES = [
  {
    name: 'starting',
    prepare: ({phone}) => phone.startup.store.setState({status: 'starting'}),
  },
  {
    name: 'startup-failure',
    prepare: ({phone}) => phone.startup.store.setState({status: 'failed'}),
  },
  {name: 'idle'},
  {name: 'abbreviation', act: createTypingAct('f d')},
  {
    name: 'sentence',
    phone: {profileId: 'blackberry-key2'},
    act: createTypingAct(SHORT_SENTENCE_KEYS),
  },
  {
    name: 'long-sentence',
    phone: {profileId: 'titan-2'},
    act: createTypingAct(LONG_SENTENCE_KEYS),
  },
  {name: 'predictions', act: createTypingAct('j i a p Space Alt')},
  {name: 'locked-modifiers', act: createTypingAct('Shift Shift Alt Alt')},
  {name: 'calculator', act: createTypingAct('= 1 2 Shift+8 3 Shift+= 4')},
  {name: 'calculator-error', act: createTypingAct('= 5 / 0')},
  {name: 'impossible-sequence', act: createTypingAct('d d q')},
  {
    name: 'notice',
    prepare: ({services}) => services.notices.show('accessibilityRevoked'),
  },
  {
    name: 'long-notice',
    prepare: ({services}) => services.notices.show('userDatabaseReset'),
  },
  {
    name: 'forget',
    async act(controls) {
      await controls.pressKeys('s u c l Space s u c l');
      await holdTarget(controls, 'candidate-0');
    },
  },
  {name: 'incognito', phone: {fieldType: 'incognito'}},
  {
    name: 'device-locked',
    prepare: ({platform}) =>
      platform.imeModule.simulator.store.setState({isDeviceLocked: true}),
  },
];

const PANEL_SCENES = [
  {name: 'symbols', act: createTypingAct('Sym')},
  {
    name: 'emoji-second-block',
    act: createTypingAct('Sym wait:600 Sym Space Right'),
  },
  {name: 'candidates', act: createTypingAct('g g Sym+s Right')},
  {
    name: 'clipboard',
    prepare: addSampleClips,
    act: controls => pressToolbarButton(controls, 'clipboard'),
  },
  {
    name: 'clipboard-pin-refused',
    prepare: fillFavourites,
    act: createTypingAct('Sym+b p'),
  },
  {
    name: 'clipboard-empty',
    act: controls => pressToolbarButton(controls, 'clipboard'),
  },
  {
    name: 'clipboard-off',
    settings: {clipboardHistoryOn: false},
    act: controls => pressToolbarButton(controls, 'clipboard'),
  },
  {
    name: 'touch-emoji',
    phone: TOUCHSCREEN,
    act: createTappingAct('Numbers Emoji'),
  },
  {
    name: 'touch-kaomoji',
    phone: TOUCHSCREEN,
    async act({page, t}) {
      await pressToolbarButton({page, t}, 'symbols');
      await page.getByRole('tab', {name: t('symbols:kaomoji')}).tap();
    },
  },
  {
    name: 'touch-favourites',
    phone: TOUCHSCREEN,
    prepare: addSampleClips,
    async act({page, t}) {
      await pressToolbarButton({page, t}, 'clipboard');
      await page
        .getByRole('radio', {name: t('keyboard:clipboard.favourites')})
        .tap();
      await page.getByTestId('clipMenu-1').tap();
    },
  },
];

const SOFT_KEY_SCENES = [
  {name: 'idle'},
  {
    name: 'preview',
    async act(controls) {
      await createTappingAct('t j d d')(controls);
      await holdTarget(controls, 'softKey-j');
    },
  },
  {
    name: 'four-rows',
    settings: {softLayoutId: 'dachen'},
    act: createTappingAct('s u 3'),
  },
  {name: 'email', phone: {fieldType: 'email'}},
  {
    name: 'caps-lock',
    phone: {fieldType: 'password'},
    act: ({page}) => page.getByTestId('softKey-Shift').dblclick(),
  },
  {
    name: 'numbers',
    phone: {fieldType: 'search'},
    act: createTappingAct('Numbers'),
  },
  {
    name: 'symbols',
    phone: {fieldType: 'multiline'},
    act: createTappingAct('Numbers Symbols'),
  },
  {name: 'number-pad', phone: {fieldType: 'number'}},
  {name: 'calculator', act: createTappingAct('Numbers = 1 2 * 3')},
  {
    name: 'forced',
    phone: {hasHardwareKeyboard: true},
    settings: {softKeyboardForce: true},
  },
].map(scene => ({...scene, phone: {...TOUCHSCREEN, ...scene.phone}}));

function groupScenes(prefix, scenes) {
  return scenes.map(scene => ({
    ...scene,
    name: `${prefix}-${scene.name}`,
    settings: {multiTapMs: MULTI_TAP_MS, ...scene.settings},
  }));
}

export default [
  ...groupScenes('keyboard-strip', STRIP_SCENES),
  ...groupScenes('keyboard-panel', PANEL_SCENES),
  ...groupScenes('keyboard-soft', SOFT_KEY_SCENES),
];
