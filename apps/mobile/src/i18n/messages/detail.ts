export const en = {
  viewPoster: "View the poster",
  share: "Share",
  showAllSessions: "Show all {{count}} dates",
  entryLinks: {
    open: "Event page",
    rsvp: "RSVP online",
    invitation: "Ask for an invitation",
    ticket: "Get tickets",
  },
  cancelled: "This event was cancelled.",
  ended: "This event is over.",
  offline: "You’re offline. Save and Keep me posted need a connection.",
  notFound: "We can’t find this event",
};

export const fr: typeof en = {
  viewPoster: "Agrandir l’affiche",
  share: "Partager",
  showAllSessions: "Voir les {{count}} dates",
  entryLinks: {
    open: "Page de l’événement",
    rsvp: "S’inscrire",
    invitation: "Demander une invitation",
    ticket: "Acheter un billet",
  },
  cancelled: "Cet événement est annulé.",
  ended: "Cet événement est terminé.",
  offline: "Hors ligne\u00a0: enregistrer ou suivre la marque demande une connexion.",
  notFound: "Événement introuvable",
};
