async function turnAutoTapOn({services, platform}) {
  platform.accessibilityModule.simulator.store.setState({isGranted: true});
  await services.settings.update({autoTapSend: true});
}

function revokeAccessibility({runInPage}) {
  return runInPage(({platform}) =>
    platform.accessibilityModule.simulator.store.setState({isGranted: false}),
  );
}

export default [
  {name: 'quick-send-not-granted', path: '/quick-send'},
  {
    name: 'quick-send-disclosure',
    path: '/quick-send',
    act: ({page, t}) => page.getByLabel(t('quickSend:permission.open')).click(),
  },
  {
    name: 'quick-send-restricted',
    path: '/quick-send',
    act: ({page, t}) =>
      page.getByLabel(t('quickSend:restricted.question')).click(),
  },
  {
    name: 'quick-send-practice',
    path: '/quick-send',
    prepare: turnAutoTapOn,
    async act({page, t, pressKeys}) {
      await page
        .getByPlaceholder(t('quickSend:chat.field'), {exact: true})
        .click();
      await pressKeys('s u c l Shift+Enter');
    },
  },
  {
    name: 'quick-send-revoked-toast',
    path: '/quick-send',
    prepare: turnAutoTapOn,
    act: revokeAccessibility,
  },
  {
    name: 'quick-send-revoked-inline',
    prepare: turnAutoTapOn,
    act: revokeAccessibility,
  },
];
