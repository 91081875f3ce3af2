import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { spacing } from "@/theme/tokens";
import { ActionBar } from "./ActionBar";
import { SHEET_APPEARANCE } from "./sheetAppearance";
import { useBackHandler } from "./useBackHandler";
import { useOpenSheetCount } from "./useOpenSheetCount";

export const IsInSheetContext = createContext(false);

type Props = {
  /** The accessibility label of the dialog. */
  label: string;
  /** Called when the user dismisses the sheet. The parent must then stop rendering it. */
  onClose: () => void;
  /** Actions that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when the content has vertical gestures of its own, such as a wheel picker. */
  isContentDraggable?: boolean;
  children: ReactNode;
};

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useI18n();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel={t("common.close")}
      accessibilityHint=""
    />
  );
}

/** A modal bottom sheet, sized to its content. It opens when mounted and closes when unmounted. */
export function Sheet({
  label,
  onClose,
  footer,
  isContentDraggable = true,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  useBackHandler(onClose);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    useOpenSheetCount.setState((count) => count + 1);
    return () => {
      // Without this, a sheet unmounted before its opening animation starts would stay open.
      modal?.dismiss();
      useOpenSheetCount.setState((count) => count - 1);
    };
  }, []);

  function handleDismiss(): void {
    // The ref is null when the closing animation follows an unmount, which needs no callback.
    if (modalRef.current) onClose();
  }

  const paddingBottom = spacing.lg + (footer ? footerHeight : insets.bottom);
  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHEET_APPEARANCE}
      topInset={insets.top + spacing.xl}
      enableContentPanningGesture={isContentDraggable}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value={true}>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={layout.fill}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom }]}>{children}</View>
          </BottomSheetScrollView>
          {footer && (
            // The sheet measures only its scroll content, so the footer overlaps that padding.
            <View
              style={{ marginTop: -footerHeight }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <ActionBar>{footer}</ActionBar>
            </View>
          )}
        </View>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
