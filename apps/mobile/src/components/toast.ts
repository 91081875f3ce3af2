import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import type { Severity } from "./severity";

type Toast = {
  severity: Severity;
  message: string;
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a temporary banner above every screen and sheet, in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
