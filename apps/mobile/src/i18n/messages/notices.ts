export const en = {
  banners: {
    cancelled: "“{{title}}” was cancelled.",
    moved: "“{{title}}” has moved.",
    rescheduled: "“{{title}}” has new hours.",
  },
  summary_one: "{{count}} saved event changed",
  summary_other: "{{count}} saved events changed",
  view: "View",
  viewAll: "See all {{count}} changes",
  dismiss: "Dismiss the notice about {{title}}",
  previously: "Was: {{value}}",
  newAddress: "New address: {{address}}",
  pinMoved: "Its position on the map moved by {{meters}}\u00a0m",
  newHours: "New hours: {{hours}}",
  hoursRemoved: "Some hours were removed",
  moreSessions_one: "{{count}} more",
  moreSessions_other: "{{count}} more",
};

export const fr: typeof en = {
  banners: {
    cancelled: "«\u00a0{{title}}\u00a0» n’aura pas lieu.",
    moved: "«\u00a0{{title}}\u00a0» change d’adresse.",
    rescheduled: "«\u00a0{{title}}\u00a0» change d’horaires.",
  },
  summary_one: "{{count}} événement a changé",
  summary_other: "{{count}} événements ont changé",
  view: "Voir",
  viewAll: "Voir les {{count}} changements",
  dismiss: "Masquer l’avis concernant {{title}}",
  previously: "Avant\u00a0: {{value}}",
  newAddress: "Nouvelle adresse\u00a0: {{address}}",
  pinMoved: "Sa position sur la carte a bougé de {{meters}}\u00a0m",
  newHours: "Nouveaux horaires\u00a0: {{hours}}",
  hoursRemoved: "Des horaires ont été supprimés",
  moreSessions_one: "{{count}} autre",
  moreSessions_other: "{{count}} autres",
};
