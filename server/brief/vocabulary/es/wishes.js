export default {
  // Places
  transit: "escala, conexión, tránsito, vía",
  straight: "directo, directamente",
  airport: "aeropuerto",
  flight: "vuelo, vuelos",
  dayTrip: "excursión",
  placeWord: "bahía, ciudad, isla, delta, zona",
  then: "luego, después",

  // Hotels
  star: "estrella, estrellas",
  grade: {
    3: "estándar, económico, económicos, económica, turista, básico, básicos, sencillos, baratos",
    4: "gama media, categoría primera",
    5: "lujo, lujoso, lujosos, alta gama",
  },
  twoFaced:
    "estándar, económico, económicos, económica, turista, básico, básicos, sencillos, baratos",
  hotel: "hoteles, alojamiento, alojamientos, hotelería, hospedaje, categoría",
  tierLabel: "categoría, cat, estrellas",
  boat: "crucero, barco, junco, a bordo",
  notHotel: "servicio, cena, restaurante",

  // Small words
  and: "y, e",
  or: "o, u",
  with: "con",
  of: "de, del",
  at: "en, a",
  our: "nuestro, nuestra, nuestros, su, sus, mi, mis",
  linkVerb: "es, son, será, sería, de, es de",
  contrast: "pero, aunque, sin embargo, así que, sino",
  because: "porque, ya que, donde, si",
  filler: `a, al, en, para, de, del, el, la, quieren, queremos, quiere, ir, incluir, incluyan, incluyas,
    incluyáis, visitar, ver, les, nos, interesa, hace falta, necesitamos, volver, repetir, pasar, por`,

  // Wishes
  wish: "quier*, querem*, querr*, gustaría, necesit*, importante, imprescindible",
  perHead: "por persona, por pax, por cabeza",
  programType: { incentive: "incentivo, incentivos", meeting: "congreso, convención" },
  event: { conference: "conferencia, sala de reuniones, congreso, convención" },
  diet: { vegetarian: "vegetarian*", glutenFree: "gluten, celíac*", allergy: "alérgi*" },
  mobility: "movilidad, silla de ruedas, bastón",
  pace: { relaxed: "tranquilo, relajado, sin prisas, pausado", packed: "intenso" },
  interest: {
    culture: "cultur*, templos",
    history: "historia, históric*, museo, museos",
    food: "cocina, gastronom*",
    nature: "naturaleza, paisajes",
    beach: "playa, playas",
    adventure: "senderismo, bicicleta, aventura",
    cruise: "crucero",
    markets: "mercados, compras",
    photography: "fotograf*",
    community: "voluntariado",
  },
  guideLanguage: { es: "español, castellano, habla hispana", en: "inglés" },
};
