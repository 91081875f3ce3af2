import type { Language } from "@/i18n/language";

/** Returns "45 min", "2 h" or "1 h 05". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}\u00a0min`;
  if (minutes === 0) return `${hours}\u00a0h`;
  return `${hours}\u00a0h\u00a0${String(minutes).padStart(2, "0")}`;
}

/** Returns "850 m" or "1.3 km". */
export function formatDistance(distanceMeters: number, language: Language): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
  return `${(Math.round(distanceMeters / 100) / 10).toLocaleString(language)}\u00a0km`;
}
