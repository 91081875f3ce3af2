import { createSession, TOMORROW } from "./ApiDriver";

export const VENUES = {
  grandPalais: {
    address: "3 avenue du Général Eisenhower",
    postcode: "75008",
    lat: 48.8661,
    lng: 2.3125,
  },
  vosges: { address: "6 place des Vosges", postcode: "75004", lat: 48.8556, lng: 2.3655 },
  bourse: { address: "16 place de la Bourse", postcode: "75002", lat: 48.8692, lng: 2.3414 },
  vendome: { address: "7 place Vendôme", postcode: "75001", lat: 48.8675, lng: 2.3294 },
  rivoli: { address: "52 rue de Rivoli", postcode: "75004", lat: 48.8576, lng: 2.3514 },
  turenne: { address: "64 rue de Turenne", postcode: "75003", lat: 48.8596, lng: 2.3646 },
  wilson: {
    address: "13 avenue du Président Wilson",
    postcode: "75116",
    lat: 48.8645,
    lng: 2.2967,
  },
  bonaparte: { address: "14 rue Bonaparte", postcode: "75006", lat: 48.8566, lng: 2.3339 },
  oberkampf: { address: "96 rue Oberkampf", postcode: "75011", lat: 48.8654, lng: 2.3767 },
};

/** Four shows, four showrooms or pop-ups that stay open all day, and a party. */
export const NINE_EVENT_DAY = [
  ["Orsay Noir", "show", "grandPalais", "10:00", "10:30"],
  ["Vella Autumn 27", "show", "wilson", "12:30", "13:00"],
  ["Maison Lune Couture", "show", "bonaparte", "15:00", "15:15"],
  ["Atelier Sud Runway", "show", "vosges", "18:00", "18:30"],
  ["Brume Studio Showroom", "showroom", "vendome", "10:00", "19:00"],
  ["Sel & Soie Pre-Collection and Accessories Showroom", "showroom", "turenne", "10:00", "19:00"],
  ["Kiosk by Atelier Sud", "popup", "bourse", "11:00", "19:00"],
  ["Rivage Pop-up", "popup", "rivoli", "11:00", "20:00"],
  ["Serre 27 Launch", "launch_party", "oberkampf", "19:00", "23:00"],
];

/** Publishes and bookmarks one event per `[title, type, venue, startTime, endTime]` row. */
export async function bookmarkEvents(api, rows, date = TOMORROW) {
  const events = [];
  for (const [title, type, venue, startTime, endTime] of rows) {
    const sessions = [createSession(startTime, endTime, date)];
    const event = await api.publishEvent(title, { type, sessions, ...VENUES[venue] });
    await api.createBookmark(event);
    events.push(event);
  }
  return events;
}

/** Opens the calendar of a member who bookmarked `rows`, and returns their events. */
export async function openCalendar(app, rows, date = TOMORROW) {
  const events = await bookmarkEvents(app.api, rows, date);
  await app.storeSession();
  await app.page.goto("/calendar");
  return events;
}
