import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionBar } from "@/components/ActionBar";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { spacing } from "@/theme/tokens";
import { ConflictSheet } from "./ConflictSheet";
import { FormAlert } from "./FormAlert";
import { ScrollToViewContext } from "./FormField";
import { RestoredNotice } from "./RestoredNotice";
import { isEditConflict } from "./records";
import type { EditorForm } from "./useEditorForm";

type Props<Values> = {
  form: EditorForm<Values>;
  title: string;
  accessory?: ReactNode;
  /** Buttons that stay visible above the keyboard. */
  actions: ReactNode;
  children: ReactNode;
};

export function FormScreen<Values>({
  form,
  title,
  accessory,
  actions,
  children,
}: Props<Values>): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const isScrollScheduledRef = useRef(false);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  // Invalid fields call this from top to bottom, so the first call of a frame has priority.
  const scrollToView = useCallback((view: View | null) => {
    if (isScrollScheduledRef.current) return;
    isScrollScheduledRef.current = true;
    requestAnimationFrame(() => {
      isScrollScheduledRef.current = false;
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.sm) }),
      );
    });
  }, []);

  return (
    <Screen>
      <ScreenHeader title={title} accessory={accessory} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          pointerEvents={form.pendingAction ? "none" : "auto"}
          style={styles.content}
        >
          {form.isRestored && <RestoredNotice onDiscard={form.discardChanges} />}
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height - insets.bottom)}
      >
        <ActionBar>
          <FormAlert form={form} />
          {actions}
        </ActionBar>
      </KeyboardStickyView>
      {isEditConflict(form.requestError) && (
        <ConflictSheet
          onOverwrite={form.overwriteRecord}
          onDiscard={form.discardChanges}
          onClose={form.clearRequestError}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
