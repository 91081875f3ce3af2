export const en = {
  email: "Email",
  firstName: "First name",
  language: "Language",
  addFirstName: "Add",
  editFirstName: "What should brands call you?",
  firstNameHint: "Optional. A brand sees it only if you confirm its preview.",
  brandUpdates: "Brand updates",
  editor: "Editor",
  events: "Events",
  brands: "Brands",
  offline: "Changing your account or brand updates needs a connection.",
  signOut: "Sign out",
  signedOut: "You’re signed out",
  unsentChangesTitle: "Sign out now?",
  unsentChangesMessage:
    "Some changes to your saved events haven’t been sent yet. Signing out discards them.",
  deleteAccount: "Delete account",
  deleteTitle: "Delete your account?",
  deleteMessage:
    "Your saved events are deleted, every brand update stops, and those brands are asked to delete your details. This can’t be undone.",
  accountDeleted: "Your account was deleted",
  visitorTitle: "Plan your day in Paris",
  visitorMessage: "Sign in to save events, see them hour by hour and get the metro between them.",
  credits: "Metro: Île-de-France Mobilités. Addresses: Base Adresse Nationale.",
};

export const fr: typeof en = {
  email: "E-mail",
  firstName: "Prénom",
  language: "Langue",
  addFirstName: "Ajouter",
  editFirstName: "Comment vous appeler\u00a0?",
  firstNameHint: "Facultatif. Une marque ne le reçoit qu’après votre confirmation.",
  brandUpdates: "Marques suivies",
  editor: "Rédaction",
  events: "Événements",
  brands: "Marques",
  offline: "Modifier votre compte ou vos marques suivies demande une connexion.",
  signOut: "Se déconnecter",
  signedOut: "Déconnexion effectuée",
  unsentChangesTitle: "Se déconnecter maintenant\u00a0?",
  unsentChangesMessage:
    "Certaines modifications de vos événements n’ont pas encore été envoyées. Elles seront perdues.",
  deleteAccount: "Supprimer le compte",
  deleteTitle: "Supprimer votre compte\u00a0?",
  deleteMessage:
    "Vos événements enregistrés seront effacés. Les marques ne vous écriront plus et nous leur demanderons de supprimer vos informations. Cette action est définitive.",
  accountDeleted: "Votre compte a été supprimé",
  visitorTitle: "Composez votre journée",
  visitorMessage:
    "Connectez-vous pour enregistrer des événements, les voir heure par heure et les relier en métro.",
  credits: "Métro\u00a0: Île-de-France Mobilités. Adresses\u00a0: Base Adresse Nationale.",
};
