import { counting } from "../counting.js";

export default {
  // Dates
  month: counting(
    1,
    `enero, ene; febrero, feb; marzo, mar; abril, abr; mayo, may; junio, jun;
    julio, jul; agosto, ago; septiembre, setiembre, sep, sept; octubre, oct; noviembre, nov;
    diciembre, dic`,
  ),
  shortened: "ene, feb, mar, abr, jun, jul, ago, sep, sept, oct, nov, dic",
  weekday: counting(0, "domingo; lunes; martes; miércoles; jueves; viernes; sábado"),
  feast: { "12-24": "nochebuena" },
  relativeDay: counting(1, "mañana; pasado mañana"),
  coming: "próximo, que viene, este",
  fromToday: "en, dentro de",
  nextMonth: "mes que viene, próximo mes",
  nextYear: "año que viene, próximo año",
  dayWord: "el, la, los, las, el día",
  dayNumber: "día",
  night: "noche, noches, n, nts",
  day: "día, días, d, jornada",
  week: { 1: "semana, semanas", 2: "quincena" },
  to: "al, a, hasta",
  from: "del, desde, de, a partir del",
  between: "entre",
  since: "desde",
  arrive:
    "lleg*, entrada, inicio, empez*, empieza*, comenz*, comienz*, aterriz*, arribo, ida, inici*",
  depart: "salida, salimos, salen, sale, saliendo, salir, saldr*, partida",
  goHome: "regres*, vuelta, volvemos, vuelven, volver*, retorno, fin, termin*, finaliz*",
  deadline: "antes del, antes de, para el, a más tardar, hasta",
  paperwork: `presupuesto, cotización, respuesta, propuesta, oferta, pago, depósito, factura, señal,
    decisión, reúne, reunión, junta, asamblea, plazo, fecha límite, vence, llamada, precios, correo`,
  occasion: "cumpleaños, aniversario, boda, cumple",
  tripWord: "viaje, viaj*, fechas, fecha, circuito, estancia, grupo, programa, qued*",
  spare: "libre, libres, descanso",
  notice: "hace, antelación, plazo",
  beforeThat: "antes, previas",
  extend: "ampli*, alarg*, extend*, prolong*",
  shorten: "acort*, recort*, menos",
  later: "más tarde, retras*, pospon*, aplaz*, después",
  earlier: "adelant*",
  datesOpen: "sin fechas, fechas por confirmar, fechas por definir",
};
