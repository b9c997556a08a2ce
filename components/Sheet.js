import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {use, useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
} from '../assets/constants/dimensions.js';
import useBackButton from '../hooks/useBackButton.js';
import useTheme from '../hooks/useTheme.js';
import AppText from './AppText.js';
import DiscardPrompt from './DiscardPrompt.js';
import IconButton from './IconButton.js';
import {SheetContext} from './SheetProvider.js';

// When the keyboard shrinks the container, @gorhom/bottom-sheet ignores a move to
// position 0. The gap therefore limits the sheet's height and is not an inset.
const TOP_GAP = 8;

/**
 * A scrolling bottom sheet. `onClose` is called only when the user closes it;
 * with `hasUnsavedChanges` the user confirms that first.
 */
export default function Sheet({
  isVisible,
  onClose,
  title,
  hasUnsavedChanges = false,
  keepsInputFocus = false,
  children,
}) {
  const {t} = useTranslation();
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const [areaHeight, setAreaHeight] = useState();
  const [isConfirming, setIsConfirming] = useState(false);
  const registerOpenSheet = use(SheetContext);

  useEffect(
    () => (isVisible ? registerOpenSheet() : undefined),
    [isVisible, registerOpenSheet],
  );

  useEffect(() => {
    if (isVisible === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isVisible;
    if (!keepsInputFocus) {
      Keyboard.dismiss();
    }
    if (isVisible) {
      modalRef.current.present();
    } else {
      modalRef.current.dismiss();
    }
  }, [isVisible, keepsInputFocus]);

  function handleDismiss() {
    setIsConfirming(false);
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  function requestClose() {
    if (hasUnsavedChanges) {
      setIsConfirming(!isConfirming);
    } else {
      onClose();
    }
  }

  useBackButton(isVisible, requestClose);

  const renderBackdrop = useCallback(
    backdropProps => (
      <>
        <View
          style={styles.area}
          onLayout={event => setAreaHeight(event.nativeEvent.layout.height)}
        />
        <BottomSheetBackdrop
          {...backdropProps}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          opacity={0.6}
          accessible={false}
          pressBehavior={hasUnsavedChanges ? 'collapse' : 'close'}
        />
      </>
    ),
    [hasUnsavedChanges],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top}
      maxDynamicContentSize={areaHeight && areaHeight - insets.top - TOP_GAP}
      enablePanDownToClose={!hasUnsavedChanges}
      enableContentPanningGesture={false}
      android_keyboardInputMode="adjustResize"
      backdropComponent={renderBackdrop}
      backgroundStyle={[
        styles.background,
        {backgroundColor: colors.background},
      ]}
      handleIndicatorStyle={{backgroundColor: colors.outline}}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          style={[
            styles.column,
            {paddingBottom: insets.bottom + SCREEN_PADDING},
          ]}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('close')}
              onPress={requestClose}
            />
          </View>
          {isConfirming && (
            <DiscardPrompt
              onDiscard={onClose}
              onCancel={() => setIsConfirming(false)}
            />
          )}
          <View style={[styles.content, isConfirming && styles.hidden]}>
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  area: {inset: 0, pointerEvents: 'none', position: 'absolute'},
  background: {
    borderRadius: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  column: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_PADDING,
    width: '100%',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: 4,
    marginRight: -12,
  },
  title: {flex: 1},
  content: {gap: 12},
  hidden: {display: 'none'},
});
