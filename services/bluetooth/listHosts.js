// Values of Android's BluetoothClass.Device.
const MAJOR_CLASS_MASK = 0x1f00;
const KIND_BY_MAJOR_CLASS = {0x100: 'computer', 0x200: 'phone'};

/** Peripherals, printers, wearables, toys and health devices. */
const ACCESSORY_MAJOR_CLASSES = [0x500, 0x600, 0x700, 0x800, 0x900];

/** Headsets, hands-free kits, microphones, speakers and car audio. */
const AUDIO_CLASSES = [0x404, 0x408, 0x410, 0x414, 0x418, 0x41c, 0x420];

function canBeHost({deviceClass, connection}) {
  const isAccessory =
    ACCESSORY_MAJOR_CLASSES.includes(deviceClass & MAJOR_CLASS_MASK) ||
    AUDIO_CLASSES.includes(deviceClass);
  return !isAccessory || connection !== 'disconnected';
}

/**
 * The paired devices that can use a keyboard, as `{address, name, connection,
 * kind}`. `kind` is 'computer', 'phone' or 'other'.
 */
export function listHosts(devices) {
  return devices.filter(canBeHost).map(({deviceClass, ...device}) => ({
    ...device,
    kind: KIND_BY_MAJOR_CLASS[deviceClass & MAJOR_CLASS_MASK] ?? 'other',
  }));
}
