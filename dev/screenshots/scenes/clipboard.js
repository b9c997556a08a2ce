async function addSampleClips({services, platform}) {
  const {simulator} = platform.imeModule;
  [
    '台北市大安區和平東路二段 106 號 5 樓',
    'yuchen.lin@example.com',
    '收到，我晚點回覆你 🙏',
    '統一編號 12345678',
  ].forEach(services.clipboard.addFavourite);
  [
    '明天的會議改到下午三點，地點在六樓的大會議室。請記得帶上週的報告，還有客戶回覆的問卷。\n'.repeat(
      20,
    ),
    'https://example.com/recipes/pomelo-honey-tea?servings=4&language=zh-TW',
    '取件代碼 8274-1093',
    '週六晚上七點在捷運中山站 4 號出口見！',
  ].forEach(text => simulator.copyText(text));
  await simulator.waitUntilIdle();
}

function pressButton({page, t}, key) {
  return page.getByRole('button', {name: t(key), exact: true}).click();
}

function openFavourites({page, t}) {
  return page
    .getByRole('radio', {name: t('clipboard:tabs.favourites')})
    .click();
}

function openRow({page}, rowIndex) {
  return page.getByTestId('clipPreview').nth(rowIndex).click();
}

export default [
  {name: 'empty'},
  {name: 'off', settings: {clipboardHistoryOn: false}},
  {name: 'history', prepare: addSampleClips},
  {
    name: 'history-paused',
    prepare: addSampleClips,
    act: ({runInPage}) =>
      runInPage(({services}) =>
        services.settings.update({clipboardHistoryOn: false}),
      ),
  },
  {name: 'favourites-empty', act: openFavourites},
  {name: 'favourites', prepare: addSampleClips, act: openFavourites},
  {
    name: 'actions',
    prepare: addSampleClips,
    async act(context) {
      await openFavourites(context);
      await openRow(context, 0);
    },
  },
  {
    name: 'edit',
    prepare: addSampleClips,
    async act(context) {
      await openRow(context, 3);
      await pressButton(context, 'common:edit');
    },
  },
  {
    name: 'add-error',
    async act(context) {
      await openFavourites(context);
      await pressButton(context, 'clipboard:form.addTitle');
      await pressButton(context, 'common:save');
    },
  },
  {
    name: 'add-typing',
    async act(context) {
      const {page, t, pressKeys} = context;
      await openFavourites(context);
      await pressButton(context, 'clipboard:form.addTitle');
      await page.getByLabel(t('clipboard:form.label'), {exact: true}).click();
      await pressKeys('s u c l Space f d');
    },
  },
  {
    name: 'undo',
    prepare: addSampleClips,
    async act(context) {
      await openRow(context, 0);
      await pressButton(context, 'common:delete');
    },
  },
  {
    name: 'clear',
    prepare: addSampleClips,
    act: context => pressButton(context, 'clipboard:history.clear'),
  },
  {
    name: 'settings',
    prepare: addSampleClips,
    act: context => pressButton(context, 'clipboard:options.title'),
  },
  {
    name: 'load-failure',
    prepare: ({services}) =>
      services.clipboard.store.setState({hasLoadFailed: true}),
  },
].map(scene => ({
  ...scene,
  name: `clipboard-${scene.name}`,
  path: '/clipboard',
}));
