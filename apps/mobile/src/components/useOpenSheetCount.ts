import { create } from "zustand";

/** The number of open modal sheets. Screens behind one are hidden from screen readers. */
export const useOpenSheetCount = create<number>(() => 0);
