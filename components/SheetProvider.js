import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** Holds `registerOpenSheet()`, which returns the function that unregisters it. */
export const SheetContext = createContext(null);

/** Hosts the sheets, and hides the screen behind an open one from TalkBack. */
export default function SheetProvider({children}) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          aria-hidden={openSheetCount > 0}
          style={styles.screen}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
