import { AppState } from "react-native";
import { create } from "zustand";
import { MINUTE_MS } from "./parisTime";

function getCurrentMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute, in epoch milliseconds. */
export const useNowMs = create<number>(getCurrentMinuteMs);

/** Updates `useNowMs` on each minute boundary and on each return to the foreground. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    clearTimeout(timer);
    useNowMs.setState(getCurrentMinuteMs());
    timer = setTimeout(updateTime, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  updateTime();
  const subscription = AppState.addEventListener("change", updateTime);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
