export default {
  opening: "Hi, | Dear team, please quote for this group. | Hello, we have a request for you.",
  and: "and",
  pax: `$pax pax | $paxpax | $pax people | $words people | $pax guests | pax: $pax | pax $pax
    | group of $pax | a party of $words | we are $pax | there will be $pax of us | $pax travellers
    | $most adults and $few children | $most adults + $few kids | $most adults, $few children
    | $most+$few pax | $most + $few FOC | $most students and $few teachers | $mostA+$fewC
    | $pax people ($most adults, $few children) | $pax guests including $few leaders
    | $most guests plus $few tour leaders | approx. $pax persons | $most-$pax people
    | between $most and $pax guests | headcount: $pax | No. of pax - $pax | a $pax-strong group
    | $pax in total | group size $pax | total $pax participants | $pax adults | up to $pax delegates
    | counting the professor and me there would be $pax of us | we are $pax including me
    | with wives and children the list comes to $pax people | $most adults $few kids
    | including the $few teachers we are $pax | $most paying + $few free | $most to $pax pax
    | $most adults and $few children (aged 6 to 11) | $pax of us, $few of them children
    | $most adults and they're bringing $few nannies | $pax pax incl. $few TL`,
  dates: `<D>-{D MMMM} | <D> - {D MMM YYYY} | <D>–{D MMMM YYYY} | <D MMMM> to {D MMMM}
    | <MMMM D>-{D} | <MMM D> - {MMM D, YYYY} | <MMMM Do> through {MMMM Do} | <MMM. D> to {MMM. D}
    | from <MMMM D (dddd)> to {MMMM D (dddd)} | <D MMM (ddd)> - {D MMM (ddd)} | <MMMM D> to {D, YYYY}
    | <dddd D MMMM> until {dddd D MMMM} | <ddd Do MMM> - {ddd Do MMM} | <Do> to {Do [of] MMMM}
    | <dddd, MMMM D, YYYY> to {dddd, MMMM D, YYYY} | from the <Do [of] MMMM> to the {Do [of] MMMM}
    | <DD/MM/YYYY> - {DD/MM/YYYY} | <DD/MM>-{DD/MM} | <D/M/YY> to {D/M/YY} | <DD.MM.>-{DD.MM.YYYY}
    | <D. M.> - {D. M. YYYY} | <D. M. YYYY> - {D. M. YYYY} | <DD.>-{DD.MM.YYYY} | <DD>-{DD/MM/YYYY}
    | <YYYY-MM-DD> to {YYYY-MM-DD} | <YYYY/MM/DD> ~ {YYYY/MM/DD} | <YYYY.MM.DD (ddd)> ~ {MM.DD (ddd)}
    | <DD-MM-YYYY> to {DD-MM-YYYY} | <DD-MMM-YYYY> to {DD-MMM-YYYY} | <DD-MMM-YY> - {DD-MMM-YY}
    | <DDMMM>-{DDMMM} | <DDMMMYY>/{DDMMMYY} | <D MMM 'YY> to {D MMM 'YY} | <DD / MM / YYYY> - {DD / MM / YYYY}
    | arriving <D MMMM> and leaving {D MMMM} | arrive <MMM D> depart {MMM D} | in <D MMM> out {D MMM}
    | arrival <DD.MM.YYYY>, departure {DD.MM.YYYY} | check-in <ddd D MMM>, check-out {ddd D MMM}
    | arrive <MMMM D (ddd)>, depart {MMMM D (ddd)} | landing on <dddd [the] Do [of] MMMM>, home on {dddd [the] Do}
    | $nights nights from <D MMMM> | $days days starting <MMMM Do> | <D MMM> for $nights nights
    | $daysD$nightsN from <DD/MM/YYYY> | $days days, commencing <dddd Do MMMM> | <D>/{D MMMM}
    | from <D MMMM YYYY (dddd)> for $nights nights | <D (ddd)> - {D (ddd) MMMM} | <ddd. D MMM.> - {ddd. D MMM.}
    | <D MMMM> - {D MMMM} ($nights nights) | <D MMMM, dddd> to {D MMMM, dddd} | <MMMM Do>–{Do}
    | <YYYY. M. D.> ~ {YYYY. M. D.} | <D. MMMM> - {D. MMMM YYYY} | dates: <D MMM> till {D MMM}`,
  places: "$list | visiting $list | route: $list | they want to see $list | a trip to $list",
  tier: `$tier star | $tier-star hotels | $tier* | $tier* hotels | $tierword star | $tierword-star
    | hotel: $tier stars | $tier★ | hotel *$tier | hotels $stars | $tierstar | category $tier
    | $tier star accommodation | minimum $tier stars | hotels should be $tierword star | $tier * hotel`,
  harmless: `Ages range from 45 to 70. | The oldest is 82. | Budget is USD 1,200 per person.
    | Around $950 pp. | Please reply by 20 January. | I need the quote within 3 days.
    | I am out of the office from 11 to 15 January. | Call me on +44 20 7946 0123.
    | My number is 555-0142. | The flight takes 12 hours. | We have been in business for 25 years.
    | After about four hundred messages in the group chat we have a plan. | They will bring 30 suitcases.
    | One of our clients recommended you. | Please send 2 options. | We need a 45-seat coach.
    | The deposit is due on 1 February. | Ref 2027/114. | They have 14 paintings to ship.
    | Commission is 12%. | No drives over 4 hours. | Dinner at round tables of 10.
    | I have read 60 pages of your brochure. | Two of them are vegetarian. | Happy New Year!
    | Our office is closed 25-29 January. | Payment terms are 30 days. | Sorry for the 3 emails.
    | It took 15 meetings to agree on this. | Passports are valid for 6 months.`,
};
