// Packages, terms and the app itself.
export default {
  package:
    "package|packages|pkg|pkgs|product|products|brochure|catalogue|catalog|portfolio, ready made, off the shelf, set tour|tours",
  tourOfPlace: "the|your|. PLACE tour|trip|one|package|pkg|program|programme",
  browsing: `packages|products|options|something|anything|recommend*|suggest*|list,
    what|which|any _ tours|trips|incentives|programs|programmes|itineraries,
    what do|have you have|got|offer|sell, which|any|a package, do you have|do|offer|sell`,
  incentive: "incentive*|reward",
  meeting: "meeting|meetings|conference*|mice|congress|seminar*",
  length: "how long, how many days|nights, duration|length",
  stars: "star|stars|category|rating, hotel class|standard|grade",
  included:
    "includ*|incl|inc|inclusi*|exclu*|covered|extra|extras, come|comes with, in|inside|within the price|rate|package, on top, part of _ price|package|quote|proposal|tour|NAME|PLACE|it|that|packages, what do _ get, get|have|there a|an guide",
  visa: "visa|visas|evisa",
  insurance: "insurance",
  flights: "flight|flights|airfare*, by air, air fare*|ticket*",
  meals: "meal|meals|breakfast*|lunch*|dinner*, half|full board, board basis",
  tips: "tip|tips|gratuit*",
  tickets: "entrance|entry|admission|tickets",
  taxes: "tax|taxes",
  drinks: "drink|drinks|water|alcohol|beverages",
  transfers: "transfers|transfer|transport*|pickup",
  cancelling:
    "cancel|cancels|cancellation*|cancelation*|cancelling|canceling|refundable|penalt*, pull|pulls|pulled|back|backs out, walk|walks away, call|calls _ off, if _ cancelled|canceled",
  availability:
    "availab*|guaranteed|held|blocked|secured, on request, is|any there? space, got|have|has|any rooms|cabins|space at|on|for|in|left, sold out, fully booked",
  terms: "terms|conditions|tcs|policy|policies, t and c|cs, small print",
  groupLimits: `min|minimum|max|maximum|smallest|largest|biggest _ group|pax|size|number|numbers|people,
    group size|sizes, minimum|maximum ., pax|size|group|upper limit*|cap, limit|cap|ceiling on,
    too small|big|few|many|large`,
  fitting:
    "take|takes|handle|cope|manage|fit|accommodate _ #, how many|big|large _ _ take|handle|send|bring|go",
  breakdown: "breakdown|itemis*|itemiz*, break _ down, land only, made up",
  currency: "currency|currencies, in usd|dollars",
  custom: "custom|bespoke|tailor*|customised|customized",
  enquiry: `fwd|fw|subject|dear|enquiry|inquiry|brief,
    client|clients|customer wants|want|asks|asked|wrote|sent|is|would|needs, looking for|at|to,
    new request|group|lead|rfq, would like, interested in, planning, put _ together`,
  whiteLabel: "whitelabel, white label*, our|my|own logo|brand|branding",
  colleagues: "colleague*|coworker*|teammate*",
};
