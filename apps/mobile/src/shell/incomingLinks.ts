/**
 * Maps the server's app links to routes: `/sign-in#token=…` and `/share/<eventId>`.
 * Any other URL is returned unchanged.
 */
export function resolveIncomingLink(url: string): string {
  const token = /\/sign-in\/?(?:\?[^#]*)?#token=([\w-]+)/.exec(url)?.[1];
  if (token) return `/sign-in?token=${token}`;
  const eventId = /\/share\/([\w-]+)/.exec(url)?.[1];
  return eventId ? `/event/${eventId}` : url;
}
