export const en = {
  save: "Save",
  saved: "Saved",
  saveEvent: "Save {{title}}",
  removeEvent: "Remove {{title}} from saved",
  savedToCalendar: "Saved to your calendar",
  removed: "Removed from your calendar",
  undo: "Undo",
  offline: "You’re offline. Saving needs a connection.",
  refused: "We couldn’t update “{{title}}”. {{reason}}",
};

export const fr: typeof en = {
  save: "Enregistrer",
  saved: "Enregistré",
  saveEvent: "Enregistrer {{title}}",
  removeEvent: "Retirer {{title}} des événements enregistrés",
  savedToCalendar: "Ajouté à votre agenda",
  removed: "Retiré de votre agenda",
  undo: "Rétablir",
  offline: "Vous êtes hors ligne. L’enregistrement demande une connexion.",
  refused: "Impossible de mettre à jour «\u00a0{{title}}\u00a0». {{reason}}",
};
