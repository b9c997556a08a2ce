const NEW_USER = {path: '/setup', settings: {isSetupComplete: false}};

export default [
  {name: 'setup-enable', ...NEW_USER, phone: {isImeEnabled: false}},
  {name: 'setup-select', ...NEW_USER, phone: {isImeSelected: false}},
  {name: 'setup-accessibility', ...NEW_USER},
  {name: 'setup-granted', ...NEW_USER, phone: {isAccessibilityGranted: true}},
  {name: 'home-ready', path: '/', phone: {profileId: 'blackberry-key2'}},
  {name: 'home-unselected', path: '/', phone: {isImeSelected: false}},
  {
    name: 'home-typing',
    path: '/',
    async act({page, t, pressKeys}) {
      await page.getByLabel(t('home:testField.label')).click();
      await pressKeys('f d');
    },
  },
  {name: 'settings', path: '/settings'},
  {name: 'input-settings', path: '/input'},
  {name: 'about', path: '/about'},
  {name: 'app-not-found', path: '/nowhere'},
  {
    name: 'app-starting',
    path: '/',
    act: ({runInPage}) =>
      runInPage(({phone}) =>
        phone.startup.store.setState({status: 'starting', services: null}),
      ),
  },
  {
    name: 'app-startup-failure',
    path: '/',
    act: ({runInPage}) =>
      runInPage(({phone}) =>
        phone.startup.store.setState({status: 'failed', services: null}),
      ),
  },
  {
    name: 'app-crash',
    path: '/',
    act: ({runInPage}) =>
      runInPage(({services}) => {
        // React reports the error that this scene injects.
        console.error = () => {};
        services.systemStatus.store.setState(null, true);
      }),
  },
];
