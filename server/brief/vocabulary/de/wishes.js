export default {
  // Places
  transit: "umstieg, umsteigen, zwischenstopp, via",
  straight: "direkt, weiterflug",
  airport: "flughafen",
  flight: "flug, rückflug, hinflug, flüge, heimflug",
  dayTrip: "tagesausflug, ausflug, tagestour",
  placeWord: "bucht, stadt, insel, delta, region",
  then: "dann, danach, anschließend",

  // Hotels
  star: "stern, sterne, sternen, sternehotel*",
  grade: {
    3: "dreisterne*, standard, einfach*, günstig*, budget, preiswert*, standardhotel*, budgethotel*",
    4: "viersterne*, mittelklasse*",
    5: "fünfsterne*, luxus*, luxuriös*",
  },
  twoFaced: "standard, einfach*, günstig*, budget, preiswert*",
  hotel: "unterkunft, unterkünfte, unterbringung, häuser, kategorie, hotelkategorie, niveau",
  tierLabel: "kategorie, hotelkategorie, sterne",
  boat: "kreuzfahrt, dschunke, schiff, boot, an bord",
  notHotel: "service, restaurant",

  // Small words
  and: "und, u",
  or: "oder, bzw",
  with: "mit",
  at: "in, im, auf, nach",
  our: "unser, unsere, unseren, ihre, ihren, meine, mein",
  linkVerb: "ist, sind, beträgt, liegt bei, von, bei",
  contrast: "aber, jedoch, allerdings, sondern, daher, deshalb",
  because: "weil, da, wenn, falls",
  filler:
    "in, im, nach, auf, für, bitte, mehr, ein, eine, einen, die, der, das, den, wir, sie, sich",

  // Wishes
  wish: "wünsch*, gewünscht, möchte*, wichtig, benötigen, brauchen, muss, müssen, sollte*",
  perHead: "pro person, pro kopf, p. p, je person",
  programType: { meeting: "tagung, kongress, konferenz" },
  event: { conference: "tagung*, konferenz*, kongress, seminar*" },
  diet: {
    vegetarian: "vegetari*",
    glutenFree: "gluten*, zöliakie",
    kosher: "koscher*",
    allergy: "*allergie",
  },
  mobility: "rollstuhl*, rollator*, gehbehindert*, barrierefrei*, mobilität",
  pace: { relaxed: "gemütlich*, entspannt*, gemächlich*", packed: "straff*" },
  interest: {
    culture: "kultur*, tempel",
    history: "geschichte, historisch*, museum, museen",
    food: "kochkurs, kulinari*",
    nature: "natur, landschaft*",
    beach: "strand*, badeurlaub, baden, badetage, badeverlängerung",
    adventure: "wander*, radtour*",
    cruise: "kreuzfahrt, dschunke*",
    markets: "märkte",
    photography: "fotograf*",
  },
  guideLanguage: { de: "deutschsprachig*", en: "englischsprachig*" },
};
