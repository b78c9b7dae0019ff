export default {
  opening:
    "Bonjour, voici une demande pour un groupe. | Bonjour, nous avons une demande pour vous.",
  and: "et",
  pax: `$pax personnes | $pax pers. | groupe de $pax | nous serons $pax | $pax participants
    | $most adultes et $few enfants | $most élèves + $few accompagnateurs | effectif : $pax
    | entre $most et $pax personnes | $pax personnes dont $few enfants | base $pax pax | $most à $pax voyageurs`,
  dates: `du <D> au {D MMMM} | du <Do MMMM> au {Do MMMM YYYY} | du <dddd D MMMM> au {dddd D MMMM}
    | du <DD/MM> au {DD/MM/YYYY} | <D MMM> - {D MMM YYYY} | du <D MMMM (dddd)> au {D MMMM (dddd)}
    | arrivée le <D MMMM>, départ le {D MMMM} | départ le <DD/MM/YY> retour le {DD/MM/YY}
    | $nights nuits à partir du <D MMMM> | $days jours / $nights nuits dès le <D MMMM>
    | du <dddd D> au {dddd D MMMM} | du <ddd D MMM> au {ddd D MMM} | du <DD.MM.YYYY> au {DD.MM.YYYY}`,
  places: "$list | circuit $list | étapes : $list | ils veulent voir $list",
  tier: "$tier étoiles | hôtels $tier* | hôtel $tier étoiles | catégorie $tier* | hébergement en $tier étoiles",
  harmless: `Ils ont entre 55 et 70 ans. | Budget de 1 500 € par personne. | Le vol dure 12 heures.
    | Merci de répondre avant le 20 janvier. | Je serai absente du 11 au 15 janvier.
    | Tél. 01 99 00 12 34. | Mon portable : 06.39.98.12.10. | Ils auront 30 valises.
    | Un de nos clients vous recommande. | Notre agence existe depuis 25 ans.`,
};
