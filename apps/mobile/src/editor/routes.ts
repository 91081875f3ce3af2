export const EVENTS_ROUTE = "/editor/events";
export const NEW_EVENT_ROUTE = `${EVENTS_ROUTE}/new`;
export const BRANDS_ROUTE = "/editor/brands";
export const NEW_BRAND_ROUTE = `${BRANDS_ROUTE}/new`;

export function getEventRoute(eventId: string): string {
  return `${EVENTS_ROUTE}/${eventId}`;
}

export function getDuplicateEventRoute(eventId: string): string {
  return `${getEventRoute(eventId)}/duplicate`;
}

export function getBrandRoute(brandId: string): string {
  return `${BRANDS_ROUTE}/${brandId}`;
}

export function getMessagesRoute(brandId: string): string {
  return `${getBrandRoute(brandId)}/messages`;
}

export function getNewMessageRoute(brandId: string): string {
  return `${getMessagesRoute(brandId)}/new`;
}
