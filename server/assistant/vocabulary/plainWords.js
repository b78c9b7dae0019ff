/** Everyday words that neither name a record nor make a question strange. */
export const PLAIN_WORDS =
  `a able about above actual actually after afternoon again against ago ahead
all allow almost along already alright also always am an and another answer any anybody anymore anyone
anything anyway anywhere apart apply approx approximately are area around as asap ask asked asking at
available away back bad based basically be because been before being below best better between big bit
boss both break breakdown briefly but by call called came can cannot case cater catch central centre
chance chasing check checking choice city clear client close code come coming company compare compared
corporate correct could country couple course current customer date day days decent definitely did
difference different do does doing done double down during each early either else enough even ever
every everybody everyone everything exact exactly expect expected explain fairly family far few find
fine first fit folks for forgot forgotten from full fully gave general get gets getting give given go
goes going gone good got group guess guys had half handle happen happened happens has have having he
hear help her here high him his hold home hope hour how i idea if in indication instead into is island
issued it its itself just keep kind know large later least left less let like likely line list little
ll long look looking lot loud luxury made main make many max may maybe me mean meant might mind mine
month months more most much must my name named near nearly need needed needs never new nice night
nights no normal normally north northern not note nothing now number of off offer official often oh on
once one ones only onto open option or order other our out over overall own part party per percent
percentage person place places please plus point position possible possibly pretty probably program
provide pull put question quick quickly quite rather re ready real really ref reference regarding
remember remind right room rooms rough roughly round run said same say says second see seem sell send
sent set shall she should show side since sit sitting situation small so some someone something soon
sorry sort sorted south southern spend stand stands standard still stuff submitted such suit suitable
supposed sure system take takes taking team tell than that the their them then there these they thing
things think this those though thought through till time times to told too top tour town tried trip
try turn type typical typically under until up upload uploaded urgent urgently us use used using usual
usually versus very via vietnam vs wait waiting want wanted wants was way we week weeks well went were
what whatever when where whether which while who whole whom whose why will with within wonder wondering
work works would wrong yeah year yes yesterday yet you your yours january february march april june
july august september october november december jan feb mar apr jun jul aug sep sept oct nov dec monday
tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays saturdays
sundays weekend mon tue wed thu fri sat sun usd dollars adults students staff club society association again ah anyhow
assume awful believe bless blimey bother brain care chap darling dead dear delighted desk dying er erm
everywhere fancy feel glad gosh hang happy heaven hey hmm honestly idiot kindly lady ladies lately learn
love lovely mate mention mentioned moment myself nobody obviously oops otherwise ourselves perhaps pardon
rest silly simple simply sir madam speak started straight stupid suppose talk talking thinking trouble
truly trying um understand unless wish worried worry advise inform clarify colleague inside foreseen
necessary needful exist exists fall falls gets entered enter asks tells gives knows makes puts says sees
seems thinks uses keeps lets means lot lots loads called calls calling heading headed off spending th pm
free indoor indoors outdoor outdoors outside internal domestic international local swimming third fourth
fifth sixth seventh museum museums couples view seat seats bay coast style grand`.split(/\s+/);

/** Features that are seldom recorded. An answer that does not mention the one asked for is no answer. */
export const AMENITIES =
  "pool pools gym lift elevator wifi laundry parking balcony balconies rooftop bag bags".split(" ");

/** What hurried typing stands for. */
export const SHORTHAND = {
  "what is": "whats wats",
  what: "wat wht wot",
  when: "wen",
  how: "hw",
  "how many": "hm",
  "where is": "wheres",
  "when is": "whens",
  "who is": "whos",
  "how is": "hows",
  "there is": "theres",
  "do not": "dont doesnt didnt",
  "is not": "isnt arent wasnt",
  "have not": "havent hasnt",
  "i am": "im",
  please: "pls plz pse",
  thanks: "thx thanx ty tks ta",
  you: "u",
  your: "ur",
  are: "r",
  with: "w",
  people: "ppl",
  deposit: "dep depo dpst",
  balance: "bal",
  bag: "luggage baggage",
  bicycles: "bike bikes",
  flights: "flt flts",
  international: "intl",
  domestic: "dom",
  singles: "sgls",
  supplement: "ss",
  meeting: "mtg",
  enquiry: "enq",
  night: "nite",
  screen: "av projector",
  "they are": "theyre",
  "they have": "theyve",
  "we have": "weve",
  "i have": "ive",
  "you are": "youre",
  "that is": "thats",
  "can not": "cant",
  "will not": "wont",
  booking: "bkg bkng",
  invoice: "inv",
  tomorrow: "tmrw tmr tomoz tmrow",
  tonight: "tonite",
  nights: "nts nites nt n",
  days: "d dayer",
  itinerary: "itin",
  hotel: "htl accom",
  percent: "pct",
  christmas: "xmas",
  manager: "mgr",
  advise: "adv",
  airport: "apt",
  platinum: "plat",
  which: "wich",
  amount: "amt",
  arrival: "arr",
  available: "avail avbl",
  breakfast: "bfast bkfst",
  cancel: "canx cxl",
  cancelled: "cxld",
  charge: "chg",
  confirmed: "conf cfm cfmd",
  discount: "disc",
  double: "dbl",
  group: "grp",
  maximum: "maxi",
  number: "nbr num nr",
  numbers: "nos",
  outstanding: "os",
  payment: "pymt pmt",
  received: "rcvd recd",
  request: "req rq rfp",
  rooming: "rmg",
  rooms: "rms rm",
  status: "sts",
  total: "ttl tot",
  transfer: "trf xfer",
  twin: "twn",
  voucher: "vch vchr",
  weather: "wx",
  without: "wo",
};

const counting = (words, first, step) =>
  words.split(" ").map((word, index) => [word, first + index * step]);

export const NUMBER_WORDS = new Map([
  ...counting("one two three four five six seven eight nine ten eleven twelve", 1, 1),
  ...counting("thirteen fourteen fifteen sixteen seventeen eighteen nineteen", 13, 1),
  ...counting("twenty thirty forty fifty sixty seventy eighty ninety", 20, 10),
  ["dozen", 12],
]);

/** Agents call a group by its kind: "the choir" for a choral society. */
export const GROUP_SYNONYMS = [
  "choir choral singers chorus",
  "school college pupils",
  "walkers walking hikers ramblers trekkers",
  "alumni graduates",
  "dentists dental",
  "doctors medical medics",
  "garden gardeners gardening",
  "church parish pilgrims",
  "golfers golf",
  "food foodie foodies culinary",
  "cyclists cycling",
  "photographers photography",
].map((words) => words.split(" "));
