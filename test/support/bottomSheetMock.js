// The real sheet opens and closes on layout and animation events, which Jest does not produce.

import {Portal} from '@gorhom/portal';
import {useImperativeHandle, useState} from 'react';

export {PortalProvider as BottomSheetModalProvider} from '@gorhom/portal';
export {
  ScrollView as BottomSheetScrollView,
  View as BottomSheetBackdrop,
} from 'react-native';

export function BottomSheetModal({ref, onDismiss, children}) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  return isPresented ? <Portal>{children}</Portal> : null;
}
