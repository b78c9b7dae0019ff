import { counting } from "../counting.js";

const ONES = ["uno", "dos", "tres", "cuatro", "cinco", "seis", "siete", "ocho", "nueve"];

export default {
  marker: `el, los, las, del, al, y, para, con, por, una, somos, hola, gracias, personas, estrellas,
    noches, días, grupo, hoteles, de, que, en, viaje, son, cotización, presupuesto, pero, bahía`,

  // The frame of an email
  mailHeader: "de, para, enviado, enviado el, asunto, fecha",
  mailSender: "de",
  mailSubject: "asunto",
  mailDivider: "mensaje original, mensaje reenviado, inicio del mensaje reenviado",
  wrote: "escribió",
  signOff: `saludos, un saludo, saludos cordiales, un cordial saludo, cordialmente, atentamente,
    un abrazo, gracias, muchas gracias, mil gracias, gracias de antemano, slds, y`,
  greeting: "hola, estimado, estimada, querida, querido, gracias",
  title: "sr, sra, srta, señor, señora, compañera",
  company: "viajes, tours, travel, restaurante",

  // Numbers
  numeral: {
    ...counting(
      1,
      `${ONES.join(";")}; diez, decena; once; doce, docena; trece; catorce; quince;
      dieciséis; diecisiete; dieciocho; diecinueve; veinte, veintena; veintiuno, veintiún, veintiuna`,
    ),
    ...counting(
      22,
      ONES.slice(1)
        .map((ones) => `veinti${ones}`)
        .join(";"),
    ),
    ...counting(
      30,
      "treinta, treintena; cuarenta; cincuenta; sesenta; setenta; ochenta; noventa",
      10,
    ),
    ...counting(31, "treinta y un, treinta y una; cuarenta y un, cuarenta y una", 10),
    100: "cien, ciento, centenar",
    200: "doscientos, doscientas",
  },
  multiplier: { 12: "docenas" },
  numeralJoin: "y",
  one: "un, una",
  half: "medio, media, medio día, media jornada",
  ordinal: { 1: "primero" },
  rank: counting(1, "primera; segunda; tercera"),
  ordinalMark: "º, °, ro",
  about:
    "unos, unas, aprox, aproximadamente, alrededor de, cerca de, al menos, máximo, mínimo, ya, solo",
  abbreviation: "aprox, sr, sra, hab, pers",
  currency: "dólares, pesos, mxn",
  dollar: "dólares",
  age: "edad, edades",
  thing: `años, horas, meses, ciudades, vuelos, hoteles, comidas, cenas, opciones, camas,
    salidas, veces, grados, kilómetros, metros, minutos, kilos`,

  // People
  people: `personas, persona, pasajeros, viajeros, participantes, asistentes, invitados,
    turistas, huéspedes, integrantes, plazas, viajeras, inscritos, inscritas, apuntados,
    confirmados`,
  member: `adultos, adulto, clientes, empleados, alumnos, estudiantes, socios, miembros, amigos,
    amigas, jubilados, peregrinos, ganadores, acompañantes, directivos, mujeres, hombres, señoras,
    mayores, de pago, pagantes, médicos, agentes, familiares, padres, jóvenes, comerciales, solteros`,
  likelyPeople: "*ores, *oras, *istas, *eros, *eras, *antes, *ados, *arios",
  child: "niños, niño, niñas, niña, menores, bebés, bebé, adolescentes, infantes, hijos, nietos",
  leader: `acompañante, coordinador, coordinadora, coordinadores, profesores, profesor,
    profesoras, docentes, monitores, guía, guías, guía acompañante, líder, responsable,
    responsables, sacerdote, gratuidad, gratuidades, liberado, liberados, tour conductor,
    jefe de grupo, chófer, organizador, chef, cocinero, fotógrafo, director, directora,
    profesora, monitor, médico, traductor, médica, enfermera, enfermero, fotógrafa, chaperonas,
    chaperones`,
  hired: "guía, guías, chófer",
  couple: "parejas, pareja, matrimonios, matrimonio",
  spouses: "sus parejas, cónyuges, esposas",
  room: counting(
    1,
    `individual, individuales, sencilla, sencillas, single, singles;
    doble, dobles, twin, twins, matrimoniales; triple, triples; cuádruple, cuádruples`,
  ),
  roomWord: "habitación, habitaciones, hab, habs, camarotes",
  party: "grupos, familias, equipos, clases",
  vehicle: "autobús, autobuses, autocar, autocares, bus, buses",
  groupOf: "grupo de, familia de, base, delegación de, equipo de, grupo",
  weAre: `somos, seremos, seríamos, son, serán, serían, vamos, iríamos, viajamos, viajan,
    pasamos, quedaron, quedan, quedamos`,
  countLabel: "número, cantidad, nº, cuántos, tamaño del grupo",
  total: "en total, total de",
  thatIs: "es decir, o sea, compuesto por, formado por, así que",
  including:
    "incluyendo, entre ellos, de ellos, de los cuales, de las cuales, contando, incluidos los",
  included: "incluido, incluida, incluidos, incluidas",
  alsoComing:
    "acompañados por, acompañados de, además de, junto con, acompañan, acompañarán, sin contar",
  plus: "más",
  more: "más, adicionales, adicional, otros, otras, extra",
  joined: "apuntado, sumado, suman, unen, apuntaron, sumaron, se suman, se unen",
  dropOut: `menos, bajas, de baja, cancelado, cancelaron, caído, bajaron, no vienen, no viajan,
    no van, ya no, se bajan, se caen, baja`,
  lose: `se han caído, se caen, se bajan, se bajaron, se cayeron, quitar, restar, dado de baja,
    se han bajado, se nos cayeron, se nos caen, se nos han caído, cancelaron, quita, quiten,
    se cae, se bajó`,
  self: { 1: "yo, conmigo" },
  each: "cada, cada uno, cada una, por ciudad",
  per: "por, al año, cada año",
  capacity: "capacidad, aforo, sala para, salón para",
  free: "gratuidad, gratuidades, liberado, liberados",
  describing: "mejores, antiguos",
};
