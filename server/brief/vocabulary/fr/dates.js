import { counting } from "../counting.js";

export default {
  // Dates
  month: counting(
    1,
    `janvier, janv, jan; février, févr, fév; mars; avril, avr; mai; juin;
    juillet, juil; août; septembre, sept; octobre, oct; novembre, nov; décembre, déc`,
  ),
  shortened: "janv, févr, fév, avr, juil, sept, oct, nov, déc",
  weekday: counting(
    0,
    "dimanche, dim; lundi, lun; mardi; mercredi; jeudi; vendredi, ven; samedi, sam",
  ),
  relativeDay: counting(1, "demain; après-demain"),
  coming: "prochain, ce",
  fromToday: "dans",
  nextMonth: "mois prochain",
  nextYear: "l'année prochaine, l'an prochain",
  dayWord: "le, la, les, l'",
  dayNumber: "jour, j",
  night: "nuit, nuits, nuitées, nuitée, n",
  day: "jour, jours, j, jrs, journée, journées",
  week: { 1: "semaine, semaines" },
  to: "au, à, jusqu'au, jusqu'à, jusqu'en",
  from: "du, de, à partir du, dès le, à compter du",
  between: "entre",
  since: "depuis",
  arrive: `arriv*, début, débute, commence, commencer, commencerait, atterri*, démarrage`,
  depart:
    "départ, partir, partons, partent, partirons, partirions, partiraient, décollage, quittons",
  goHome: "retour, repart*, rentr*, fin, termine, terminer",
  deadline: "avant, d'ici, au plus tard, pour le, jusqu'au",
  paperwork: `devis, réponse, répondre, proposition, offre, cotation, acompte, solde, paiement,
    facture, décision, réunit, réunion, assemblée, ag, conseil, comité, bureau, date limite,
    votre retour, rendez-vous, rdv, appel, échéance, présenter, tarif, tarifs, mail, vote`,
  occasion: "anniversaire, mariage, fête",
  tripWord: `voyage, séjour, circuit, dates, date, période, groupe, programme, restent, restons,
    resterons, resteront, rester`,
  spare: "libre, libres, repos",
  notice: "il y a, sous, délai, à l'avance",
  beforeThat: "avant, auparavant",
  extend: "prolong*, rallong*",
  shorten: "raccourci*, écourt*, de moins, en moins",
  later: "plus tard, décal*, repouss*, report*",
  earlier: "plus tôt, avancé, avancer, avancées, avance",
  datesOpen: "pas de dates, dates à confirmer, dates à définir",
};
