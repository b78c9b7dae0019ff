// What a number may count, as parts of regular expressions.
export const MONTH = `(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|\
may(?! (?:i|we|be|have|not|only|need|want|go|drop|get|well) )|june?|july?|aug(?:ust)?|\
sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;

export const PEOPLE =
  "pax|people|persons?|guests|travell?ers|passengers|adults|of them|of us|delegates|heads|staff|students";

export const UNITS = `(?:more |extra )?(?:days?|nights?)|stars?|percent|weeks?|months?|years?|yrs?|\
hours?|hrs?|h|minutes|mins|usd|dollars|k|(?<=\\d{3} )(?:pp|per|each|a head)|seat\\w*|rooms?|cabins?|singles?|twins?|\
doubles?|names|th|am|pm|s|km|kg|${MONTH}`;
