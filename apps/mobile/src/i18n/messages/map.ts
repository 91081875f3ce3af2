export const en = {
  showPosition: "Show my position",
  position: {
    denied: "Location is off for Épingle. You can allow it in your phone’s settings.",
    unavailable: "We can’t find your position right now.",
    outsideParis: "You’re outside Paris, so your position isn’t shown.",
  },
  loadFailed: "The map didn’t load",
};

export const fr: typeof en = {
  showPosition: "Afficher ma position",
  position: {
    denied: "La localisation est désactivée. Vous pouvez l’autoriser dans les réglages.",
    unavailable: "Votre position est introuvable pour le moment.",
    outsideParis: "Vous êtes hors de Paris\u00a0: votre position n’est pas affichée.",
  },
  loadFailed: "La carte ne s’affiche pas",
};
