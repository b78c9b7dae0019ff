export default {
  opening:
    "Guten Tag, wir haben eine Anfrage für Sie. | Hallo, hier ist eine Anfrage für eine Gruppe.",
  and: "und",
  pax: `$pax Personen | $pax Pers. | Gruppe mit $pax Teilnehmern | wir sind $pax | Teilnehmer: $pax
    | $most Erwachsene und $few Kinder | $most Gäste + $few Reiseleiter | ca. $pax Gäste | $pax TN
    | $most bis $pax Personen | $pax Personen, davon $few Kinder | $pax-köpfige Gruppe`,
  dates: `vom <D.> bis {D. MMMM} | <D. MMMM> bis {D. MMMM YYYY} | <DD.MM.>-{DD.MM.YYYY}
    | <D. M.> - {D. M. YYYY} | <DD.>–{DD.MM.YY} | vom <DD.MM.> bis zum {DD.MM.} | <D.>-{D. MMMM YYYY}
    | von <dddd, D. MMMM> bis {dddd, D. MMMM} | <dd., DD.MM.YYYY> - {dd., DD.MM.YYYY}
    | Anreise <DD.MM.YYYY>, Abreise {DD.MM.YYYY} | Ankunft am <D. MMMM (dddd)>, Rückflug am {D. MMMM (dddd)}
    | $nights Nächte ab <D. MMMM> | $days Tage ab dem <DD.MM.YYYY> | <D.M.> bis {D.M.YYYY}`,
  places: "$list | Route: $list | Rundreise $list | sie möchten nach $list",
  tier: "$tier Sterne | $tier-Sterne-Hotels | $tier* Hotels | Hotelkategorie: $tier Sterne | Hotels mit $tier Sternen",
  harmless: `Alle sind zwischen 55 und 70 Jahre alt. | Budget 1.500 Euro pro Person.
    | Bitte um Angebot bis 20. Januar. | Ich bin vom 11. bis 15. Januar im Urlaub.
    | Tel. 030 23125 110. | Der Flug dauert 12 Stunden. | Sie haben 30 Koffer dabei.
    | Einer unserer Kunden hat Sie empfohlen. | Uns gibt es seit 25 Jahren.`,
};
