/** Station names in running order, separated by commas. */
type StationList = string;

type LineDefinition = {
  color: string;
  textColor: string;
  /** The stations that every train of the line calls at. */
  trunk: StationList;
  /** The ways in which the line continues after the last station of `trunk`. */
  branches?: readonly BranchDefinition[];
};

type BranchDefinition = {
  /** From the trunk to the terminus. */
  outbound: StationList;
  /** From the terminus to the trunk, where a one-way loop makes it differ from `outbound`. */
  inbound?: StationList;
};

const BLACK = "#000000";
const WHITE = "#FFFFFF";

const LINE_DEFINITIONS = {
  "1": {
    color: "#FFBE00",
    textColor: BLACK,
    trunk: `La Défense, Esplanade de La Défense, Pont de Neuilly, Les Sablons, Porte Maillot,
      Argentine, Charles de Gaulle - Étoile, George V, Franklin D. Roosevelt,
      Champs-Élysées - Clemenceau, Concorde, Tuileries, Palais Royal - Musée du Louvre,
      Louvre - Rivoli, Châtelet, Hôtel de Ville, Saint-Paul, Bastille, Gare de Lyon,
      Reuilly - Diderot, Nation, Porte de Vincennes, Saint-Mandé, Bérault, Château de Vincennes`,
  },
  "2": {
    color: "#0055C8",
    textColor: WHITE,
    trunk: `Porte Dauphine, Victor Hugo, Charles de Gaulle - Étoile, Ternes, Courcelles, Monceau,
      Villiers, Rome, Place de Clichy, Blanche, Pigalle, Anvers, Barbès - Rochechouart,
      La Chapelle, Stalingrad, Jaurès, Colonel Fabien, Belleville, Couronnes, Ménilmontant,
      Père Lachaise, Philippe Auguste, Alexandre Dumas, Avron, Nation`,
  },
  "3": {
    color: "#6E6E00",
    textColor: WHITE,
    trunk: `Pont de Levallois - Bécon, Anatole France, Louise Michel, Porte de Champerret, Pereire,
      Wagram, Malesherbes, Villiers, Europe, Saint-Lazare, Havre - Caumartin, Opéra,
      Quatre Septembre, Bourse, Sentier, Réaumur - Sébastopol, Arts et Métiers, Temple, République,
      Parmentier, Rue Saint-Maur, Père Lachaise, Gambetta, Porte de Bagnolet, Gallieni`,
  },
  "3bis": {
    color: "#82C8E6",
    textColor: BLACK,
    trunk: "Gambetta, Pelleport, Saint-Fargeau, Porte des Lilas",
  },
  "4": {
    color: "#A0006E",
    textColor: WHITE,
    trunk: `Porte de Clignancourt, Simplon, Marcadet - Poissonniers, Château Rouge,
      Barbès - Rochechouart, Gare du Nord, Gare de l’Est, Château d’Eau, Strasbourg - Saint-Denis,
      Réaumur - Sébastopol, Étienne Marcel, Les Halles, Châtelet, Cité, Saint-Michel, Odéon,
      Saint-Germain-des-Prés, Saint-Sulpice, Saint-Placide, Montparnasse - Bienvenüe, Vavin,
      Raspail, Denfert-Rochereau, Mouton-Duvernet, Alésia, Porte d’Orléans, Mairie de Montrouge,
      Barbara, Bagneux - Lucie Aubrac`,
  },
  "5": {
    color: "#FF5A00",
    textColor: BLACK,
    trunk: `Bobigny - Pablo Picasso, Bobigny - Pantin - Raymond Queneau, Église de Pantin, Hoche,
      Porte de Pantin, Ourcq, Laumière, Jaurès, Stalingrad, Gare du Nord, Gare de l’Est,
      Jacques Bonsergent, République, Oberkampf, Richard-Lenoir, Bréguet - Sabin, Bastille,
      Quai de la Rapée, Gare d’Austerlitz, Saint-Marcel, Campo-Formio, Place d’Italie`,
  },
  "6": {
    color: "#82DC73",
    textColor: BLACK,
    trunk: `Charles de Gaulle - Étoile, Kléber, Boissière, Trocadéro, Passy, Bir-Hakeim, Dupleix,
      La Motte-Picquet - Grenelle, Cambronne, Sèvres - Lecourbe, Pasteur, Montparnasse - Bienvenüe,
      Edgar Quinet, Raspail, Denfert-Rochereau, Saint-Jacques, Glacière, Corvisart, Place d’Italie,
      Nationale, Chevaleret, Quai de la Gare, Bercy, Dugommier, Daumesnil, Bel-Air, Picpus, Nation`,
  },
  "7": {
    color: "#FF82B4",
    textColor: BLACK,
    trunk: `La Courneuve - 8 Mai 1945, Fort d’Aubervilliers,
      Aubervilliers - Pantin - Quatre Chemins, Porte de la Villette, Corentin Cariou, Crimée,
      Riquet, Stalingrad, Louis Blanc, Château-Landon, Gare de l’Est, Poissonnière, Cadet,
      Le Peletier, Chaussée d’Antin - La Fayette, Opéra, Pyramides, Palais Royal - Musée du Louvre,
      Pont Neuf, Châtelet, Pont Marie, Sully - Morland, Jussieu, Place Monge, Censier - Daubenton,
      Les Gobelins, Place d’Italie, Tolbiac, Maison Blanche`,
    branches: [
      {
        outbound: `Porte d’Italie, Porte de Choisy, Porte d’Ivry, Pierre et Marie Curie,
          Mairie d’Ivry`,
      },
      {
        outbound: `Le Kremlin-Bicêtre, Villejuif - Léo Lagrange,
          Villejuif - Paul Vaillant-Couturier, Villejuif - Louis Aragon`,
      },
    ],
  },
  "7bis": {
    color: "#82DC73",
    textColor: BLACK,
    trunk: "Louis Blanc, Jaurès, Bolivar, Buttes Chaumont, Botzaris",
    branches: [
      { outbound: "Place des Fêtes, Pré-Saint-Gervais", inbound: "Pré-Saint-Gervais, Danube" },
    ],
  },
  "8": {
    color: "#D282BE",
    textColor: BLACK,
    trunk: `Balard, Lourmel, Boucicaut, Félix Faure, Commerce, La Motte-Picquet - Grenelle,
      École Militaire, La Tour-Maubourg, Invalides, Concorde, Madeleine, Opéra, Richelieu - Drouot,
      Grands Boulevards, Bonne Nouvelle, Strasbourg - Saint-Denis, République, Filles du Calvaire,
      Saint-Sébastien - Froissart, Chemin Vert, Bastille, Ledru-Rollin, Faidherbe - Chaligny,
      Reuilly - Diderot, Montgallet, Daumesnil, Michel Bizot, Porte Dorée, Porte de Charenton,
      Liberté, Charenton - Écoles, École Vétérinaire de Maisons-Alfort, Maisons-Alfort - Stade,
      Maisons-Alfort - Les Juilliottes, Créteil - L’Échat, Créteil - Université,
      Créteil - Préfecture, Pointe du Lac`,
  },
  "9": {
    color: "#D2D200",
    textColor: BLACK,
    trunk: `Pont de Sèvres, Billancourt, Marcel Sembat, Porte de Saint-Cloud, Exelmans,
      Michel-Ange - Molitor, Michel-Ange - Auteuil, Jasmin, Ranelagh, La Muette, Rue de la Pompe,
      Trocadéro, Iéna, Alma - Marceau, Franklin D. Roosevelt, Saint-Philippe-du-Roule, Miromesnil,
      Saint-Augustin, Havre - Caumartin, Chaussée d’Antin - La Fayette, Richelieu - Drouot,
      Grands Boulevards, Bonne Nouvelle, Strasbourg - Saint-Denis, République, Oberkampf,
      Saint-Ambroise, Voltaire, Charonne, Rue des Boulets, Nation, Buzenval, Maraîchers,
      Porte de Montreuil, Robespierre, Croix de Chavaux, Mairie de Montreuil`,
  },
  "10": {
    color: "#DC9600",
    textColor: BLACK,
    trunk: `Gare d’Austerlitz, Jussieu, Cardinal Lemoine, Maubert - Mutualité, Cluny - La Sorbonne,
      Odéon, Mabillon, Sèvres - Babylone, Vaneau, Duroc, Ségur, La Motte-Picquet - Grenelle,
      Avenue Émile Zola, Charles Michels, Javel - André Citroën`,
    branches: [
      {
        outbound: `Église d’Auteuil, Michel-Ange - Auteuil, Porte d’Auteuil,
          Boulogne - Jean Jaurès, Boulogne - Pont de Saint-Cloud`,
        inbound: `Boulogne - Pont de Saint-Cloud, Boulogne - Jean Jaurès, Michel-Ange - Molitor,
          Chardon-Lagache, Mirabeau`,
      },
    ],
  },
  "11": {
    color: "#6E491E",
    textColor: WHITE,
    trunk: `Châtelet, Hôtel de Ville, Rambuteau, Arts et Métiers, République, Goncourt, Belleville,
      Pyrénées, Jourdain, Place des Fêtes, Télégraphe, Porte des Lilas, Mairie des Lilas,
      Serge Gainsbourg, Romainville - Carnot, Montreuil - Hôpital, La Dhuys, Coteaux Beauclair,
      Rosny - Bois-Perrier`,
  },
  "12": {
    color: "#00643C",
    textColor: WHITE,
    trunk: `Mairie d’Aubervilliers, Aimé Césaire, Front Populaire, Porte de la Chapelle,
      Marx Dormoy, Marcadet - Poissonniers, Jules Joffrin, Lamarck - Caulaincourt, Abbesses,
      Pigalle, Saint-Georges, Notre-Dame-de-Lorette, Trinité - d’Estienne d’Orves, Saint-Lazare,
      Madeleine, Concorde, Assemblée Nationale, Solférino, Rue du Bac, Sèvres - Babylone, Rennes,
      Notre-Dame-des-Champs, Montparnasse - Bienvenüe, Falguière, Pasteur, Volontaires, Vaugirard,
      Convention, Porte de Versailles, Corentin Celton, Mairie d’Issy`,
  },
  "13": {
    color: "#82C8E6",
    textColor: BLACK,
    trunk: `Châtillon - Montrouge, Malakoff - Rue Étienne Dolet, Malakoff - Plateau de Vanves,
      Porte de Vanves, Plaisance, Pernety, Gaîté, Montparnasse - Bienvenüe, Duroc,
      Saint-François-Xavier, Varenne, Invalides, Champs-Élysées - Clemenceau, Miromesnil,
      Saint-Lazare, Liège, Place de Clichy, La Fourche`,
    branches: [
      {
        outbound: `Brochant, Porte de Clichy, Mairie de Clichy, Gabriel Péri, Les Agnettes,
          Les Courtilles`,
      },
      {
        outbound: `Guy Môquet, Porte de Saint-Ouen, Garibaldi, Mairie de Saint-Ouen,
          Carrefour Pleyel, Saint-Denis - Porte de Paris, Basilique de Saint-Denis,
          Saint-Denis - Université`,
      },
    ],
  },
  "14": {
    color: "#640082",
    textColor: WHITE,
    trunk: `Saint-Denis - Pleyel, Mairie de Saint-Ouen, Saint-Ouen, Porte de Clichy, Pont Cardinet,
      Saint-Lazare, Madeleine, Pyramides, Châtelet, Gare de Lyon, Bercy, Cour Saint-Émilion,
      Bibliothèque François Mitterrand, Olympiades, Maison Blanche, Hôpital Bicêtre,
      Villejuif - Gustave Roussy, L’Haÿ-les-Roses, Chevilly-Larue, Thiais - Orly, Aéroport d’Orly`,
  },
} satisfies Record<string, LineDefinition>;

export type LineId = keyof typeof LINE_DEFINITIONS;

export const METRO_LINES: Record<LineId, LineDefinition> = LINE_DEFINITIONS;

/** In signage order: 3, 3bis, 4. The sort is stable, and integer keys enumerate first. */
export const LINE_IDS = (Object.keys(METRO_LINES) as LineId[]).sort(
  (left, right) => Number.parseInt(left, 10) - Number.parseInt(right, 10),
);
