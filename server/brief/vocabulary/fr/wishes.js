export default {
  // Places
  origin: "au départ de, expatriés à",
  transit: "escale, correspondance, via",
  straight: "direct, directement",
  airport: "aéroport",
  flight: "vol, vols",
  dayTrip: "excursion",
  placeWord: "baie, ville, île, delta, région, boucle",
  then: "puis, ensuite",

  // Hotels
  star: "étoile, étoiles",
  grade: {
    3: "standard, économique, économiques, simple, petit budget, bon marché",
    4: "milieu de gamme, supérieure, supérieur",
    5: "luxe, luxueux, haut de gamme, grand luxe",
  },
  twoFaced: "standard, économique, économiques, simple, supérieure, supérieur",
  hotel: "hôtellerie, hébergement, hébergements, établissements, catégorie, gamme",
  tierLabel: "catégorie, cat, étoiles",
  boat: "croisière, jonque, bateau, à bord",
  notHotel: "service, dîner, restaurant",

  // Small words
  and: "et",
  or: "ou, voire",
  with: "avec",
  of: "de, d', du, des",
  at: "à, dans, sur, en",
  our: "notre, nos, leur, leurs, mon, ma, mes, son, sa, ses, votre, vos",
  linkVerb: "est, sont, sera, seront, de, d', est de",
  contrast: "mais, donc, cependant, en revanche, par contre, alors",
  because: "car, parce que, puisque, qui, où, si",
  filler: `à, en, dans, sur, pour, aller, inclure, visiter, voir, faire, besoin, question, veulent,
    retourner, passer, prévoir, mettre, étape, du tout, de, d', du, des, le, la, l', proposer`,

  // Wishes
  wish: "souhait*, aimer*, voudr*, prévoir, besoin, important, impératif, indispensable, faut",
  perHead: "par personne, par pers, par participant, par tête",
  programType: { meeting: "séminaire, congrès, convention" },
  event: { conference: "séminaire, conférence, salle de réunion, plénière, congrès" },
  diet: { vegetarian: "végétarien*", vegan: "végétalien*", glutenFree: "gluten", kosher: "casher" },
  mobility: "mobilité, fauteuil roulant, pmr, canne",
  pace: { relaxed: "tranquille, rythme doux, lent, temps libre", packed: "soutenu, dense" },
  interest: {
    culture: "culture*, temples, patrimoine",
    history: "histoire, historique*, musée, musées",
    food: "cuisine, gastronom*, culinaire*",
    nature: "nature, paysages",
    beach: "plage, plages, balnéaire",
    adventure: "randonnée*, vélo",
    cruise: "croisière, jonque",
    markets: "marchés",
    photography: "photo*",
    community: "solidaire*",
  },
  guideLanguage: { fr: "francophone, francophones, français", en: "anglophone" },
};
