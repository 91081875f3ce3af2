export const en = {
  tabs: { index: "Map", calendar: "Calendar", profile: "Profile" },
  crashTitle: "Something came undone",
  crashMessage: "Your saved events are safe. Go back to the map to carry on.",
  notFoundTitle: "This page doesn’t exist",
  notFoundMessage: "The link may be incomplete or out of date.",
  backToMap: "Back to the map",
};

export const fr: typeof en = {
  tabs: { index: "Carte", calendar: "Agenda", profile: "Profil" },
  crashTitle: "Un petit accroc",
  crashMessage: "Vos événements sont conservés. Revenez à la carte pour continuer.",
  notFoundTitle: "Cette page n’existe pas",
  notFoundMessage: "Le lien est peut-être incomplet ou périmé.",
  backToMap: "Revenir à la carte",
};
