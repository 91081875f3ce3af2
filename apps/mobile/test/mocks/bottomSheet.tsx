import { useImperativeHandle, useState } from "react";
import { ScrollView, TextInput, View } from "react-native";

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

export default function BottomSheet({ ref, children }) {
  useImperativeHandle(ref, () => ({ snapToIndex: jest.fn() }));
  return children;
}

export const BottomSheetModalProvider = View;
export const BottomSheetView = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
