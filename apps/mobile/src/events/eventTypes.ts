import type { IconName } from "@/components/Icon";
import type { EventType } from "./event";

export const EVENT_TYPES: EventType[] = [
  "show",
  "presentation",
  "popup",
  "showroom",
  "sample_sale",
  "watch_party",
  "launch_party",
];

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  show: "sparkles",
  presentation: "easel",
  popup: "storefront",
  showroom: "shirt",
  sample_sale: "pricetag",
  watch_party: "tv",
  launch_party: "wine",
};
