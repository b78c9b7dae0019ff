// What kind of utterance it is, whatever it is about.
import { AMENITIES } from "./plainWords.js";

const WHOLE_DEEDS = `cancel|change|move|shift|push|postpone|reschedule|rebook|book|reserve|hold|block|\
add|remove|delete|drop|extend|shorten|upgrade|downgrade|swap|switch|replace|amend|modify|edit|\
correct|fix|rename|accept|approve|decline|reject|refund|reduce|increase|lower|raise|bump|cut|\
arrange|organise|organize|mark|record|waive|apply|reinstate|reopen|revive|restore|reactivate|\
transfer|split|merge|put|set|lock|guarantee|promise|match|knock|throw|issue|reissue|resend|\
forward|upload|invite|deactivate|keep|rush|expedite|prioritise|prioritize|speed|hurry|chase|\
release|withdraw|scrap|requote|redo|revise|rework|allocate|assign|secure|pencil|sort|note|log|flag`;

const ASKING_TO = [
  ". just|also|and|then|now|so|ok|okay|yes|great|thanks|hi|hello|actually?",
  "please|kindly just|also|to?",

  "can|could|would|will you please|just|also|kindly|possibly?",
  "can|could we|i please|just|also?",
  "need|needs|want|wants|like|wish|decided|ready|happy you? to",
  "go ahead and",
  "lets",
];

const askedTo = (deeds) => ASKING_TO.map((opening) => `${opening} ${deeds}`).join(",");

export default {
  greeting: "hi|hello|hey|hiya|morning|afternoon|evening, xin chao",
  thanks: "thanks|thank|cheers|great|perfect|ok|okay|noted|brilliant|lovely|bye, got it",
  abilities: `what can|do you do ., what can you help, what can i ask, who|what are you ., . help .,
    are you a|an? bot|human|real|ai|robot`,
  human: `speak|talk|chat to|with _ someone|somebody|human|person|manager|NAME, real person|human,
    call|ring|phone me|us, callback, . tell|ask|remind _ manager|guide|driver|hotel,
    please|you tell|ask|remind|inform|notify the|our|my manager|guide|driver|hotel,
    let the _ know, escalate, pass this|it|that on|to, . human .`,
  deed: `${askedTo(WHOLE_DEEDS)}, ${askedTo("update the|their|our|her|his|NAME|OTHER|pax|it")},
    ${askedTo("take _ off|out")}, ${askedTo("confirm the? NAME booking? .|for|now|please|without")},
    ${askedTo("confirm it|them")}, ${askedTo("go ahead")}, ${askedTo("proceed")},
    ${askedTo("email")}, ${askedTo("pay _ later|late|in|after|next|on")},
    ${askedTo("include")}, can|could|will you please? OTHER, can|could|would you be _ and, another|extra week|fortnight|month, more time, extension, please|kindly OTHER the|a|an|our|their|NAME,
    have|has to cancel|change|move|postpone, ${askedTo("bring _ forward")}, ${askedTo("make a|an|it|the|this|that|them|NAME")},
     gone|going|went up|down to #, can|could _ _ be arranged|changed|moved|split|added|done|amended|held|extended|reissued,
    . do it, sign us|them up, dropped|pulled out,
    needs|need changing|cancelling|moving|correcting|amending|updating, is|was spelt|spelled|misspelt`,
  permitted:
    "can|could we|i|they still? accept, can|could we|i|they book _ #|only|less|fewer|more, is it possible, too small|big|many|few",
  // These begin like a deed, and are not one.
  idiom: `drop dead, put down, cut off, sort of, transfer time|times|from|between|airport|PLACE, cancel charge|fee|policy|terms,
    keep|keeps chasing|asking|forgetting|getting, . note|record|split|set|upgrade|downgrade|issue|release of|for|cost|price|tour|tours|date,
    what|when|who|which|how|where _ _ do|does|did|would|will i|we|they|NAME still? need|have|want to,
    if|might|may|case _ need|needs|want|wants|have|has|decided to, waiting|ready _ to accept`,
  ordering: "book|reserve|hold|block|pencil|secure|lock|confirm|proceed, go ahead",
  // News of a change or a mistake, which asks for a deed without saying so.
  alteration: `changed|changing|moved|moving|postponed|postponing|upgrad*|downgrad*|swap*|extend*|joining|joined,
    wrong|incorrect|mistake|typo|misspel*, extra|additional|another|more night|nights|day|days|bed, add on,
    early|late check|checkin|checkout, signed up, on arrival, pre|post tour|stay|night|nights`,
  incident: `complain*|unhappy|furious|stolen|injured|accident|emergency, lost|left her|his|their|a passport*|bag|phone|wallet|OTHER`,
  amenity: AMENITIES.join("|"),
  correction: "# pax|people? now, now|actually|instead #, make it|that #, # _ instead",
  telling: `. and|so|but|also|just|sorry? i|we|they|he|she|it|my|our|their|her|his|the|a|an|got|been|never|someone|client|clients,
    . just? doing|trying|catching|working|putting|writing|pitching|covering,
    is|are|was|were|has|have|had|am|want|wants`,
  wondering: `what|when|where|which|how|why|whether|if|know|asking|asks|wondering|need|needs|please|kindly|tell|remind|advise`,
  generally:
    "generally|normally|usually|typically|standard|percent|percentage, in general, as a rule, how far ahead|in|before|out",
  comparing: "compare|compared|versus|vs|or|difference|cheaper|dearer|both",
  origin: `when|date did i|we _ send|submit|book|make|put, when|date was|were _ sent|submitted|booked|made|approved,
    who approved|signed`,
  asking: `. and|so|but|also|just|anyway|ok|by|until? what|when|where|which|who|how|why|is|are|has|have|did|do|does|can|could|any|will|would`,
  sending: askedTo("send"),
  howTo: "how|where do|can|should i|we, how to",
  supposing: `if, what happens, policy|policies|terms|conditions|penalty|penalties|fee|fees|charges,
    cost|costs _ to cancel, cancellation cost*|charge*`,
  bargaining: `better|best|special|lower|sharper price|rate|deal|rates, extra|additional|further|bigger _ discount|off,
    negotiat*, knock|shave # usd|dollars? off, price match, wiggle, competitor*, give|offer _ # percent, you do # percent, can|could we|i get|have # percent, any cheaper, beat, cheaper offer|quote|elsewhere, get|bring|come _ down to # pp|per|usd, sharpen,
    get|bring it|that down,
    complimentary, for free, goodwill, exception`,
  // Nothing on the server records these, so a person must answer.
  unrecorded: `bank detail*|account|transfer|info*|name, your|which|what bank, iban|swift|bic|paypal|amex|visacard, credit|debit card|cards|terms|line|note|limit,
    by card, how do|can|should i|we pay, payment link|method|methods, instalment*|installment*,
    exchange rate, euro|euros|eur|gbp|pounds|sterling|dong|vnd|aud, commission*|kickback|rebate,
    your margin|margins|profit|markup|cost|costs, supplier*, you _ pay|paying the|for, contract|contracted rate|rates, feedback|reviews|testimonial*, why|reason _ cancelled|declined, reason,
    cabin|seat|room|plate|registration|reg|coach|bus number|numbers, seats _ left|available,
    other|another agency|agencies|agents|agent|partner|partners, vaccin*|malaria|dengue|jab|jabs|covid,
    wheelchair*|accessib*|disabled|mobility, sim|plug|plugs|atm|atms|whatsapp|airline|airlines|menu|menus,
    office|working|business hours, markup|margin _ you, typhoon|storm coming|heading|warning|due,
    guide|guides|driver|drivers|leader _ mobile|phone|whatsapp|cell, guide|guides|driver|drivers name|number|contact,
    name|number|mobile|phone|contact of|for the|our|their _ guide|driver|hotel, driver|drivers name|number,
    who is|will _ guide|driver|guiding, which guide|driver|airline, flight number*|details, NAME|their|arrival|departure flight time*, flight time* for,
    what time _ _ flight|land|lands|pickup, pnr, allowance, check in|out time*, time is|does check, hotel|hotels address|phone|number,
    child|children|kid|kids|infant|infants _ price*|rate*|discount*|policy|pay|free|cost*, foc,
    leader _ free, free place|places, forecast, weather _ now|today|tomorrow, weather _ this|next week|weekend, temperature*, degrees, angry,
    sick|ill|hospital, overpa*, fam, a receipt, infant|infants|babies|toddler*, spending|pocket money, photos|pictures|images|video*, entrance|entry|admission fee|fees|price for|at|to, triple*, connecting|adjoining,
    dress code, safe|safety, licence|license|vat, refund*, available on|for|in _ #,
    how much _ tip|tips|tipping, tipping, password`,
  // A question whose very subject is a word that is not known here.
  foreign: `have|has|offer|provide|allow|sell|arrange a|an|any OTHER, you offer|provide|sell|do|cover|allow OTHER,
    is|are there a|an|any OTHER, OTHER policy|fee|fees|rules|allowance|requirements,
    much is|are|for|does a|an|the? OTHER, price|cost|rate of|for a|an|the? OTHER,
    what|which OTHER, how many OTHER, when|time is|are the? NAME? OTHER, NAME OTHER ., what would|will|does OTHER, would|will _ _ _ add to,
    tours|packages|trips|anything|package|tour to|in|for OTHER, weather in OTHER, OTHER allowed|permitted`,
  yearAlone: ". and in|for|next|last? #|year ., . what|how about in|next|last? #|year .",
  followUp:
    "it|its|they|them|their|theirs|that|this|those|there|same|then|instead, . ok|okay|thanks|great? and|also, what|how about",
  everything: `all|any|every|each|total|altogether|overall|across|anyone|anything|list, which|what _ bookings|groups|tours|requests|ones,
    bookings|groups|requests|quotes|proposals|deposits|manifests, which booking|group|tour|request, who`,
  ours: "our|my|ours|we|us",
  counting: "how many, number of, count",
  when: "when, what|which day|date|dates|night|evening, drop dead, cutoff, cut off, deadline*, due, eta, how soon|long",
  next: "next|soonest|nearest|earliest, first to|out|departure|group",
  latest: "latest|newest|last|recent",
  biggest: "biggest|largest, most pax|people",
  cheapest: "cheap*|lowest|budget|affordable, least expensive, entry level",
  dearest: "dearest|priciest, most expensive|luxurious|valuable, highest value, by value, top end",
  shortest: "shortest|short",
  longest: "longest",
};
