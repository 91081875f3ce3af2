import type { Notifier, NotifierMessage } from "@/services/services";

type FakeNotifier = Notifier & { emitTestMessage(text: string): void };

/** Adds test messages to those of `serverNotifier`. */
export function createFakeNotifier(serverNotifier: Notifier): FakeNotifier {
  const listeners = new Set<(message: NotifierMessage) => void>();
  return {
    register: serverNotifier.register,
    onMessage(listener) {
      listeners.add(listener);
      const unsubscribeFromServer = serverNotifier.onMessage(listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromServer();
      };
    },
    emitTestMessage(text) {
      for (const listener of listeners) listener({ type: "announcement", text });
    },
  };
}
