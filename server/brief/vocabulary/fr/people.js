import { counting } from "../counting.js";

export default {
  marker: `le, les, des, du, au, et, pour, nous, une, est, avec, vous, dans, sur, bonjour, merci,
    personnes, étoiles, nuits, jours, devis, groupe, pas, notre, sont, ils, de, qui, baie,
    finalement, tu, ça, peux, slt, je, ce, cette, votre, nos`,

  // The frame of an email
  mailHeader: "de, à, pour, envoyé, envoyé le, objet, sujet, expéditeur, destinataire",
  mailSender: "de, expéditeur",
  mailSubject: "objet, sujet",
  mailDivider: `message d'origine, message d’origine, message original, message transféré,
    début du message transféré, début du message réexpédié`,
  wrote: "a écrit",
  signOff: `cordialement, bien cordialement, très cordialement, cdt, cdlt, bien à vous, bien à toi,
    salutations, meilleures salutations, sincères salutations, merci, merci beaucoup, amicalement,
    merci d'avance, merci d’avance, merci par avance, bonne journée, belle journée, à bientôt, et`,
  greeting: "bonjour, bonsoir, salut, cher, chère, merci, coucou",
  title: "mme, madame, monsieur, mlle, collègue",
  company: "voyages, tours, restaurant, travel, sarl, évasion",

  // Numbers
  numeral: {
    ...counting(
      2,
      `deux; trois; quatre; cinq; six; sept; huit; neuf; dix, dizaine; onze;
      douze, douzaine; treize; quatorze; quinze, quinzaine; seize`,
    ),
    ...counting(17, "dix-sept; dix-huit; dix-neuf"),
    ...counting(
      20,
      `vingt, vingtaine; trente, trentaine; quarante, quarantaine;
      cinquante, cinquantaine; soixante, soixantaine; septante;
      quatre-vingt, quatre-vingts, huitante; nonante`,
      10,
    ),
    ...counting(
      21,
      `vingt et un, vingt et une; trente et un, trente et une;
      quarante et un, quarante et une; cinquante et un, cinquante et une; soixante et un;
      soixante et onze; quatre-vingt-un`,
      10,
    ),
  },
  multiplier: { 12: "douzaines", 100: "cent, cents, centaine" },
  numeralJoin: "-",
  one: "un, une",
  half: "demi, demie, demi-journée, matinée, après-midi",
  ordinal: { 1: "premier" },
  rank: counting(1, "première; deuxième, seconde; troisième"),
  ordinalMark: "er, e, ème",
  about: `environ, env, une, à peu près, près de, autour de, au moins, au plus, jusqu'à, donc, bien,
    plus que, exactement, estimé, prévu, définitif`,
  abbreviation: "env, pers, tél",
  age: "âgés de, âge, âges",
  thing: `ans, an, heures, heure, mois, places, villes, repas, étapes, vols, départs, options,
    hôtels, lits, fois, dîners, déjeuners, propositions, visites, sièges, degrés, kilomètres,
    mètres, minutes, kilos`,

  // People
  people: `personnes, personne, voyageurs, participants, participantes, passagers, invités,
    touristes, convives, inscrits, congressistes`,
  member: `adultes, adulte, clients, clientes, collaborateurs, salariés, élèves, étudiants, lycéens,
    membres, adhérents, amis, amies, retraités, seniors, pèlerins, gagnants, conjoints, commerciaux,
    payants, choristes, cadres, femmes, hommes, parents, jeunes, collégiens, célibataires,
    personnes seules, personne seule, solos, lauréats, agents, anciens, accompagnants`,
  likelyPeople: "*eurs, *euses, *istes, *iens, *ants, *iers, *aires",
  child: "enfants, enfant, bébés, bébé, ados, adolescents, petits-enfants, mineurs",
  leader: `accompagnateur, accompagnateurs, accompagnatrice, accompagnatrices, acc, accomp,
    professeurs, professeur, profs, enseignants, encadrants, responsable, responsables, prêtre,
    chef de groupe, guide, guides, chauffeur, organisateur, organisatrice, gratuité, gratuités,
    gratuit, gratuits, conférencier, animateurs, aumônier, chef de chœur, moniteurs, photographe,
    directeur, directrice, président, infirmière, médecin, entraîneur, entraîneurs, coach`,
  hired: "guide, guides, chauffeur",
  couple: "couples, couple",
  spouses: "conjoints, conjointes, épouses",
  room: counting(
    1,
    `individuelle, individuelles, single, singles, simples;
    double, doubles, twin, twins; triple, triples; quadruple, quadruples`,
  ),
  roomWord: "chambre, chambres, ch, cabines",
  party: "groupes, familles, classes, équipes",
  vehicle: "car, cars, autocar, autocars, bus",
  groupOf: "groupe de, base, base de, famille de, délégation de, équipe de, groupe",
  weAre: `nous sommes, nous serons, nous serions, on est, on sera, on serait, ils sont, ils seront,
    ils seraient, elles seront, nous passons, on passe, le groupe passe, nous ne sommes, ne serons`,
  countLabel: "effectif, effectifs, nombre, nb, nbre, combien, taille du groupe",
  total: "au total, en tout, total de",
  thatIs: "soit, c'est-à-dire, à savoir, composé de, donc, ce qui fait",
  including: "dont, y compris, parmi eux, parmi lesquels, incluant, d'entre eux, d'entre nous",
  included: "compris, comprise, inclus, incluse",
  alsoComing: `accompagnés de, accompagnés par, encadrés par, ainsi que, ainsi qu', s'ajoutent,
    s'ajoute, accompagneront, sans compter, encadreront`,
  more: "de plus, en plus, supplémentaire, supplémentaires, autres, nouveaux, nouvelles",
  joined: "rejoignent, ajoutées, ajoutés",
  dropOut: `de moins, en moins, désisté, désistés, désistées, désistent, désistement,
    désistements, annulé, annulent, annulations, ne viennent plus, ne viendront pas,
    ne partent plus, ne part plus, retirés, retirées`,
  lose: "moins, retirer, enlever, perdu",
  self: { 1: "moi, moi-même" },
  each: "chacun, chacune, chaque, par ville, par étape",
  per: "par, chaque année",
  capacity: "capacité, salle pour, salle de",
  free: "gratuité, gratuités, gratuit, gratuits",
  describing: "jeunes, grands, anciens, bons, meilleurs, petite, bonne",
};
