import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/use-window-layout';
import { DURATIONS_MS, LAYOUT, RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Banner } from './banner';
import { IconButton } from './icon-button';
import { registerOpenSheet } from './open-sheet-store';
import { CONTINUOUS_CORNERS } from './styles';
import { Text } from './text';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.enter, easing: Easing.out(Easing.cubic) };
const BACKDROP_PROPS = { appearsOnIndex: 0, disappearsOnIndex: -1, opacity: 0.55 };

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} accessible={false} />;
}

// Snapping to the open position keeps the backdrop's touch handler, so that no tap reaches the screen behind it.
function BlockingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...BACKDROP_PROPS}
      accessible={false}
      pressBehavior={0}
      onPress={Keyboard.dismiss}
    />
  );
}

export interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Makes the sheet ask before it closes. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const { colors } = useTheme();
  const { isWide, bottomMargin } = useWindowLayout();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  function requestClose(): void {
    if (hasUnsavedChanges) setIsCloseRequested(true);
    else onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    const unregisterSheet = registerOpenSheet();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      // Unmounting alone starts an exit animation that the closing keyboard cancels, which leaves the sheet mounted.
      modal?.dismiss();
      subscription.remove();
      unregisterSheet();
      Keyboard.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also calls onDismiss after the exit animation of an unmounted sheet, when another may be open.
      onDismiss={() => modalRef.current && onClose()}
      accessible={false}
      stackBehavior="push"
      enablePanDownToClose={!hasUnsavedChanges}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top + LAYOUT.cardGap}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={hasUnsavedChanges ? BlockingBackdrop : ClosingBackdrop}
      style={{ marginHorizontal: isWide ? (width - LAYOUT.sheetWidth) / 2 : 0 }}
      backgroundStyle={{
        backgroundColor: colors.sheet,
        borderRadius: 0,
        borderTopLeftRadius: RADII.panel,
        borderTopRightRadius: RADII.panel,
        ...CONTINUOUS_CORNERS,
      }}
      handleStyle={{ paddingTop: 8, paddingBottom: 6 }}
      handleIndicatorStyle={{ backgroundColor: colors.disabled, width: 36 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
        <View>
          <View className="mx-1 flex-row items-center gap-2 bg-sheet px-3 pb-3">
            <Text role="heading" variant="heading" numberOfLines={1} className="flex-1 pl-[52px] text-center">
              {title}
            </Text>
            <IconButton icon="close" label="Close" variant="filled" onPress={requestClose} />
          </View>
        </View>
        <View className="gap-4 px-4" style={{ paddingBottom: bottomMargin }} onAccessibilityEscape={requestClose}>
          {isCloseRequested && hasUnsavedChanges && (
            <Banner
              status="warning"
              message="Close without saving your changes?"
              action={{ label: 'Discard changes', onPress: onClose }}
              onDismiss={() => setIsCloseRequested(false)}
            />
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
