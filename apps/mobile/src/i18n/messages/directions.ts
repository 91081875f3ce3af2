export const en = {
  title: "Directions",
  fromPosition: "From your position",
  fromEvent: "From {{title}}",
  nearestStation: "Nearest station",
  usePosition: "Start from my position",
  openMapsApp: "Open in Maps",
  noMapsApp: "We can’t find a maps app on this phone.",
  nextStop: "Next stop · {{time}}",
  leaveBy: "Leave by {{time}}",
  leaveNow: "Leave now",
  onFoot: "On foot",
};

export const fr: typeof en = {
  title: "Y aller",
  fromPosition: "Depuis votre position",
  fromEvent: "Depuis {{title}}",
  nearestStation: "Station la plus proche",
  usePosition: "Partir de ma position",
  openMapsApp: "Ouvrir dans l’appli de cartes",
  noMapsApp: "Aucune application de cartes n’est installée sur ce téléphone.",
  nextStop: "Ensuite · {{time}}",
  leaveBy: "Partez à {{time}}",
  leaveNow: "Partez maintenant",
  onFoot: "À pied",
};
