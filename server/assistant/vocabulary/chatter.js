/**
 * Words that colour a question and are never what it asks for. Unlike a plain word, one of these
 * can still name a record alone. Their -s, -ed, -ing and -er forms count too.
 */
export const CHATTER =
  `accommodate according account accountant add adore advice afraid afterwards agency agent agree aim
alone amazing among anxious apologies appear appreciate approach argue attend attendee auntie aware
awesome bear become begin behalf bet beyond blank bloke blooming body bottom bring btw buff bunch busy buy
calculate carry cause certain chair chairman chase choose circa clue committee cope correctly count cover crew
crowd curiosity curious daft daughter deal decide depend describe dig direct director dither dmc doubt
drop dumb eager earlier easy effect employee end enjoy entire equal estimate etc excited excuse eye
fab fact fantastic fast favour feature fellow figure fill final finance firm fix follow forget form
forward fret friend front fuss fyi gang generate gent gentleman gig grab grateful grow gutted haha hand handy
head headline heart hell hesitate highly hit honest host hotelier huge hurry husband imagine important
inbox indeed information intend interest involve ish job jog keen kick kinda lad land late lead leader
live load lol lose lost lucky mad manage match matter meanwhile meet member memory mid middle min
minute miss mix mom mr mrs ms mum nag neither nervous nope nor nudge obtain odd old omg operator
opinion organiser organizer original owner pa pal panic parent participant particular partner pending pick
picture piece pitch plan plenty pop precise prefer prepare present press pressure principal prior problem
proper prospect purpose push qualifier query raise rang range reach read reality reckon refer refresh
regard register relative rely reply report require respond result retired return ring rule rung rush sake sanity
scared secretary seek sense senior serve session shindig shot sign sister slip slot somebody sound
specific spot spreadsheet state step stick stop straightforward stuck summarise summarize support
surprise swamped tbh teacher tend terrible thank theirs themselves therefore throughout tick tight tiny
together took touch toward tourist treasurer treat true twice typed ugh unsure upon useful verify vip
visit warn welcome whereabouts whichever whilst wife win winner wise wonderful word wrap write written
wrote yay yep young yourself`.split(/\s+/);
