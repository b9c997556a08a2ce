function createScene(name, scene) {
  return {name: `bluetooth-${name}`, path: '/bluetooth', ...scene};
}

function clickButton(labelKey, values) {
  return ({page, t}) =>
    page
      .getByRole('button', {name: t(`bluetooth:${labelKey}`, values)})
      .click();
}

function waitForState(state) {
  return ({page, t}) =>
    page.getByText(t(`bluetooth:states.${state}.title`)).waitFor();
}

function openExternalMode({page, t}) {
  return page
    .getByRole('radio', {name: t('bluetooth:modes.externalKeyboard')})
    .click();
}

function turnBluetoothOff({platform}) {
  platform.bluetoothModule.simulator.store.setState({isEnabled: false});
}

function blockRegistration({platform}) {
  platform.bluetoothModule.simulator.store.setState({
    isRegistrationBlocked: true,
  });
}

function denyPermission({platform}) {
  platform.permissions.simulator.store.setState({
    isGranted: false,
    promptResult: 'blocked',
  });
}

function connectHost({platform}) {
  platform.bluetoothModule.simulator.connectFromHost();
}

function pairUnreachableHost({platform}) {
  const {connectFromHost, store} = platform.bluetoothModule.simulator;
  connectFromHost();
  store.setState({
    connection: 'disconnected',
    connectionResult: 'disconnected',
  });
}

export default [
  createScene('no-host'),
  createScene('off', {prepare: turnBluetoothOff}),
  createScene('unsupported', {
    prepare: ({platform}) =>
      platform.bluetoothModule.simulator.store.setState({apiLevel: 27}),
  }),
  createScene('permission-denied', {prepare: denyPermission}),
  createScene('permission-blocked', {
    prepare: denyPermission,
    act: clickButton('states.permission-denied.action'),
  }),
  createScene('starting', {prepare: blockRegistration}),
  createScene('registration-failed', {
    prepare: blockRegistration,
    act: waitForState('registration-failed'),
  }),
  createScene('pairing', {
    prepare: pairUnreachableHost,
    act: clickButton('states.no-host.action'),
  }),
  createScene('connecting', {
    prepare: connectHost,
    act: ({runInPage}) =>
      runInPage(({platform}) =>
        platform.bluetoothModule.simulator.store.setState({
          connection: 'connecting',
        }),
      ),
  }),
  createScene('connection-failed', {
    prepare: pairUnreachableHost,
    act: clickButton('hosts.connectTo', {name: 'Living Room TV'}),
  }),
  createScene('connected', {prepare: connectHost}),
  createScene('connected-zhuyin', {
    settings: {bluetoothZhuyinOn: true},
    prepare: connectHost,
    act: ({pressKeys}) => pressKeys('s Alt'),
  }),
  createScene('connected-soft-keyboard', {
    phone: {hasHardwareKeyboard: false},
    prepare: connectHost,
  }),
  createScene('keys', {prepare: connectHost, act: clickButton('keysSheet')}),
  createScene('remote', {
    prepare: connectHost,
    act: clickButton('remoteSheet'),
  }),
  createScene('external-empty', {act: openExternalMode}),
  createScene('external-off', {
    prepare: turnBluetoothOff,
    act: openExternalMode,
  }),
  createScene('external-connected', {
    prepare: ({platform}) =>
      platform.imeModule.simulator.store.setState({
        externalKeyboards: [{id: 7, name: 'Keyboard K380'}],
      }),
    act: openExternalMode,
  }),
];
