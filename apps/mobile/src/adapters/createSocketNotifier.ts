import { AppState, type AppStateStatus } from "react-native";
import type { Notifier, NotifierMessage } from "@/services/services";

const BASE_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that phones do not all return at once after a restart. */
function computeReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_RECONNECT_DELAY_MS, BASE_RECONNECT_DELAY_MS * 2 ** failureCount);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps a WebSocket open until the returned function is called. */
function openReconnectingSocket(url: string, onData: (data: string) => void): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onData(data);
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, computeReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}

/** Delivers the server's live messages while the app is in the foreground. */
export function createSocketNotifier(apiUrl: string): Notifier {
  const url = `${apiUrl.replace(/^http/, "ws")}/realtime`;
  const listeners = new Set<(message: NotifierMessage) => void>();

  function dispatchMessage(data: string): void {
    for (const listener of listeners) listener(JSON.parse(data));
  }

  return {
    register() {
      let closeSocket: (() => void) | undefined;

      function handleAppState(appState: AppStateStatus): void {
        if (appState === "background") {
          closeSocket?.();
          closeSocket = undefined;
        } else {
          closeSocket ??= openReconnectingSocket(url, dispatchMessage);
        }
      }

      handleAppState(AppState.currentState);
      const subscription = AppState.addEventListener("change", handleAppState);
      return () => {
        subscription.remove();
        closeSocket?.();
      };
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
