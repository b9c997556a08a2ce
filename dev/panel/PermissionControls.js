import Control from './Control.js';
import ControlGroup from './ControlGroup.js';

export default function PermissionControls({platform}) {
  const imeStore = platform.imeModule.simulator.store;
  const accessibilityStore = platform.accessibilityModule.simulator.store;
  const permissionStore = platform.permissions.simulator.store;

  return (
    <>
      <ControlGroup title="Permissions">
        <Control label="Keyboard enabled" store={imeStore} field="isEnabled" />
        <Control
          label="Keyboard selected"
          store={imeStore}
          field="isSelected"
        />
        <Control
          label="Accessibility"
          store={accessibilityStore}
          field="isGranted"
        />
        <Control
          label="Contacts"
          store={platform.contacts.simulator.store}
          field="isGranted"
        />
        <Control
          label="Nearby devices"
          store={permissionStore}
          field="isGranted"
        />
        <Control
          label="Answer to its prompt"
          store={permissionStore}
          field="promptResult"
          options={['granted', 'denied', 'blocked']}
        />
      </ControlGroup>
      <ControlGroup title="Auto-tap">
        <Control
          label="Service connected"
          store={accessibilityStore}
          field="isConnected"
        />
        <Control
          label="Host screen"
          store={accessibilityStore}
          field="hostScreenId"
          options={['sendButton', 'lateButton', 'sendMoneyButton', 'noButton']}
        />
        <Control
          label="Failure"
          store={accessibilityStore}
          field="failure"
          options={['none', 'exception', 'timeout']}
        />
      </ControlGroup>
    </>
  );
}
