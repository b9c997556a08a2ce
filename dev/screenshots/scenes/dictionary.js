// Each prepare function runs in the page, so it cannot use this module's variables.

async function addSampleWords({services: {userDictionary}}) {
  const words = [
    ['文旦', 'ㄨㄣˊ ㄉㄢˋ', 42, 'learned'],
    ['鹹酥雞', 'ㄒㄧㄢˊ ㄙㄨ ㄐㄧ', 31, 'learned'],
    ['悠遊卡', 'ㄧㄡ ㄧㄡˊ ㄎㄚˇ', 12, 'manual'],
    ['共享單車', 'ㄍㄨㄥˋ ㄒㄧㄤˇ ㄉㄢ ㄔㄜ', 8, 'import'],
    ['曾雅婷', 'ㄗㄥ ㄧㄚˇ ㄊㄧㄥˊ', 5, 'contacts'],
    [
      '國立臺灣歷史博物館',
      'ㄍㄨㄛˊ ㄌㄧˋ ㄊㄞˊ ㄨㄢ ㄌㄧˋ ㄕˇ ㄅㄛˊ ㄨˋ ㄍㄨㄢˇ',
      2,
      'import',
    ],
  ];
  for (const [hanzi, zhuyin, freq, source] of words) {
    await userDictionary.addWords([{hanzi, zhuyin, freq}], source, () => {});
  }
}

function pickFileWithBadLines({platform}) {
  const text =
    '文旦\tㄨㄣˊ ㄉㄢˋ\n麻豆\n文旦\tㄨㄣˊ ㄉㄢˋ\n柚子\tㄧㄡˋˋ\n一二三四五六七八九十一\tㄧ\n白柚\tㄅㄞˊ ㄧㄡˋ\tmany';
  platform.files.pickFile = async () => ({
    name: 'words.txt',
    bytes: new TextEncoder().encode(text),
  });
}

function pickBig5File({platform}) {
  platform.files.pickFile = async () => ({
    name: 'words.txt',
    bytes: Uint8Array.of(0xa4, 0xe5),
  });
}

function pickOwnBackup({services, platform}) {
  services.userDictionary.recordCommit({
    words: [
      {hanzi: '麻豆', zhuyin: 'ㄇㄚˊ ㄉㄡˋ'},
      {hanzi: '文旦', zhuyin: 'ㄨㄣˊ ㄉㄢˋ'},
    ],
  });
  platform.files.shareFile = async file => {
    platform.files.pickFile = async () => file;
  };
}

function pickFileThatStalls({services, platform}) {
  const text = '文旦\tㄨㄣˊ ㄉㄢˋ\n'.repeat(3000);
  platform.files.pickFile = async () => ({
    name: 'words.txt',
    bytes: new TextEncoder().encode(text),
  });
  services.userDictionary.addWords = () => new Promise(() => {});
}

function clickButton(labelKey) {
  return ({page, t}) =>
    page.getByRole('button', {name: t(labelKey), exact: true}).click();
}

function selectMenuItem(action) {
  return async ({page, t}) => {
    await clickButton('dictionary:menu.title')({page, t});
    await page.getByText(t(`dictionary:menu.${action}.title`)).click();
  };
}

function searchFor(query) {
  return ({page, t}) => page.getByLabel(t('dictionary:search')).fill(query);
}

async function swipeRow({page}) {
  const {x, y} = await page.getByText('鹹酥雞').boundingBox();
  await page.mouse.move(x + 200, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, {steps: 10});
  // Released over the row, the mouse would also click it.
  await page.mouse.move(x + 40, y - 30);
  await page.mouse.up();
}

const dictionaryScenes = [
  {name: 'empty'},
  {name: 'list', prepare: addSampleWords},
  {name: 'swiped', prepare: addSampleWords, act: swipeRow},
  {name: 'search', prepare: addSampleWords, act: searchFor('ㄍㄨ')},
  {name: 'no-matches', prepare: addSampleWords, act: searchFor('柚')},
  {
    name: 'read-error',
    prepare: ({platform}) =>
      platform.userDatabaseFile.simulator.injectFault(() => 'disk I/O error'),
  },
  {
    name: 'form-errors',
    async act(context) {
      await clickButton('dictionary:addWord')(context);
      await context.page
        .getByLabel(context.t('dictionary:form.freq'))
        .fill('0');
      await clickButton('common:save')(context);
    },
  },
  {
    name: 'edit',
    prepare: addSampleWords,
    act: ({page}) => page.getByText('鹹酥雞').click(),
  },
  {
    name: 'undo',
    prepare: addSampleWords,
    async act(context) {
      await context.page.getByText('鹹酥雞').click();
      await clickButton('common:delete')(context);
    },
  },
  {
    name: 'menu',
    prepare: addSampleWords,
    act: clickButton('dictionary:menu.title'),
  },
  {
    name: 'progress',
    prepare: addSampleWords,
    async act(context) {
      await context.runInPage(pickFileThatStalls);
      await selectMenuItem('importFile')(context);
    },
  },
  {
    name: 'summary',
    prepare: pickFileWithBadLines,
    act: selectMenuItem('importFile'),
  },
  {
    name: 'import-error',
    prepare: pickBig5File,
    act: selectMenuItem('importFile'),
  },
  {
    name: 'contacts-denied',
    prepare: ({platform}) =>
      platform.contacts.simulator.store.setState({
        isGranted: false,
        canAskAgain: false,
      }),
    act: selectMenuItem('importContacts'),
  },
];

const backupScenes = [
  {name: 'overview', prepare: addSampleWords},
  {
    name: 'confirm',
    prepare: pickOwnBackup,
    async act(context) {
      await clickButton('backup:backUp.action')(context);
      await clickButton('backup:restore.action')(context);
    },
  },
  {
    name: 'error',
    prepare: pickBig5File,
    act: clickButton('backup:restore.action'),
  },
];

function addRoute(routeName, scenes) {
  return scenes.map(scene => ({
    ...scene,
    name: `${routeName}-${scene.name}`,
    path: `/${routeName}`,
  }));
}

export default [
  ...addRoute('dictionary', dictionaryScenes),
  ...addRoute('backup', backupScenes),
];
