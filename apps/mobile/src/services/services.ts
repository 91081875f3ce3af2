import { type ComponentType, createContext, use } from "react";
import type { IsoDate, IsoTime } from "@/time/parisTime";
import type { MapViewProps } from "./mapView";

export type PosterViewerProps = { imageUrl: string; onClose: () => void };

/** A modal picker, open while it is mounted. Values are wall-clock strings with no time zone. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  title: string;
  value: IsoDate | IsoTime;
  minimumDate?: IsoDate;
  onConfirm: (value: IsoDate | IsoTime) => void;
  onCancel: () => void;
};

export type TokenStore = {
  getToken(): Promise<string | null>;
  setToken(sessionToken: string): Promise<void>;
  deleteToken(): Promise<void>;
};

/** `reportError` never throws; a report that cannot be sent is dropped. */
export type CrashReporter = { reportError(error: unknown): void };

export type NotifierMessage =
  { type: "catalogChanged"; revision: number } | { type: "announcement"; text: string };

export type Notifier = {
  /** Starts receiving messages, and returns the function that stops. */
  register(): () => void;
  /** Adds a listener, and returns the function that removes it. */
  onMessage(listener: (message: NotifierMessage) => void): () => void;
};

export type ShareSheet = {
  shareLink(link: { title: string; url: string }): Promise<void>;
  shareCalendarFile(file: { fileName: string; content: string }): Promise<void>;
};

/** `formPart` is the value to append to a `FormData`. */
export type PickedImage = { previewUri: string; formPart: Blob };

/** `pickImage` resolves to null when the user cancels. */
export type ImagePicker = { pickImage(): Promise<PickedImage | null> };

/** What an entry point passes to `registerApp`. */
export type Services = {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  PosterViewer: ComponentType<PosterViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  notifier: Notifier;
  shareSheet: ShareSheet;
  imagePicker: ImagePicker;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
