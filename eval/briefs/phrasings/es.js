export default {
  opening: "Hola, tenemos una solicitud para un grupo. | Buenos días, les escribo por un grupo.",
  and: "y",
  pax: `$pax personas | grupo de $pax | somos $pax | $pax pasajeros | viajeros: $pax | unas $pax personas
    | $most adultos y $few niños | $most alumnos + $few profesores | entre $most y $pax personas
    | $pax personas, incluidos $few niños | seremos $pax en total | de $most a $pax pax`,
  dates: `del <D> al {D [de] MMMM} | del <D [de] MMMM> al {D [de] MMMM [de] YYYY} | <D MMM> - {D MMM}
    | del <dddd D [de] MMMM> al {dddd D [de] MMMM} | del <DD/MM> al {DD/MM/YYYY} | <D>-{D MMMM YYYY}
    | llegada el <D [de] MMMM> y salida el {D [de] MMMM} | salida <DD/MM/YY> regreso {DD/MM/YY}
    | desde el <D [de] MMMM (dddd)> hasta el {D [de] MMMM (dddd)} | del <dddd D> al {dddd D [de] MMMM}
    | $nights noches desde el <D [de] MMMM> | $days días a partir del <D [de] MMMM [del] YYYY>`,
  places: "$list | ruta: $list | quieren visitar $list | viaje a $list",
  tier: "$tier estrellas | hoteles de $tier estrellas | hoteles $tier* | categoría $tier* | alojamiento $tier estrellas",
  harmless: `Tienen entre 55 y 70 años. | Presupuesto de 1.500 euros por persona.
    | Necesito respuesta antes del 20 de enero. | Estaré de vacaciones del 11 al 15 de enero.
    | Tel. +34 600 12 34 56. | El vuelo dura 12 horas. | Llevan 30 maletas.
    | Uno de nuestros clientes les recomienda. | Llevamos 25 años en el sector.`,
};
