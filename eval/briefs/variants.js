// Changes to an email that leave its meaning alone.

/** Breaks long lines as a mail program does, and keeps their quote marks. */
const wrappedAt = (width) => (text) =>
  text.replace(/^((?:> ?)*)(.+)$/gm, (_, marks, line) =>
    line
      .match(new RegExp(`\\S.{0,${width - 1}}(?=\\s|$)|\\S+|^\\s+$`, "g"))
      .map((piece) => marks + piece)
      .join("\n"),
  );

/** Puts a sentence after the first one that ends in the middle of a line. */
const withSentence = (sentence) => (text) =>
  /\b(?:the|and)\b/.test(text)
    ? text.replace(/(?<=\p{Ll}{5}\. )(?=\p{Lu})/u, `${sentence} `)
    : text;

export const VARIANTS = {
  "lower case": (text) => text.toLowerCase(),
  "upper case": (text) => text.toUpperCase(),
  "wrapped at 68": wrappedAt(68),
  "wrapped at 72": wrappedAt(72),
  "wrapped at 78": wrappedAt(78),
  "doubled spaces": (text) => text.replace(/(?<=[.,]) /g, "  "),
  "no-break spaces": (text) => text.replace(/(?<=\d) /g, "\u00a0"),
  "curly apostrophes": (text) => text.replaceAll("'", "’"),
  "with ages": withSentence("Ages range from 45 to 70."),
  "with a deadline": withSentence("Please reply by 20 January."),
  "with an absence": withSentence("I am out of the office from 11 to 15 January."),
  "with a phone number": withSentence("My number is 020 7946 0123."),
  "with a count of things": withSentence("I have 35 unread messages today."),
  "with a wait": withSentence("I need the quote within 3 days."),
  "with a referral": withSentence("One of our clients recommended you."),
};
