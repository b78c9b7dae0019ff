// Stage 1: split a pasted thread into messages, and drop headers, signatures and chat stamps.
import { foldText } from "../../../core/text.js";
import { anyOf } from "../vocabulary/index.js";

const QUOTE_MARKS = /^(?:\s{0,3}>){1,20} ?/;
const CHAT_STAMP =
  /^(?:\[[^\]]{0,24}\d[:.h]\d\d[^\]]{0,24}\]|[\d/., ]{0,13}\d:\d\d(?: ?[ap]m)?(?: -)?)\s(?:[^:\d]{1,30}:)?/i;
const CONTACT = /[\w.+-]{1,64}@[\w.-]{1,64}|(?:https?:\/\/|www\.)\S{1,300}/g;
const PHONE = /(?:\+|\b0)\d[\d\s()-]{8,16}\d/;
const HEADER = new RegExp(`^\\*{0,2}(${anyOf("mailHeader")})\\*{0,2} ?:`);
const SENDER = new RegExp(`^\\*{0,2}(?:${anyOf("mailSender")})\\*{0,2} ?:`);
const SUBJECT = new RegExp(`^\\*{0,2}(?:${anyOf("mailSubject")})\\*{0,2} ?:`);
const DIVIDER = new RegExp(`^[-_=* ]{0,40}(?:${anyOf("mailDivider")})[-_=*: ]{0,40}$`);
const WROTE = new RegExp(`\\b(?:${anyOf("wrote")})(?: [^:]{0,90})?:$`);
const SIGN_OFF = new RegExp(`^(?:--|(?:(?:${anyOf("signOff")})\\b[ ,.!&]{0,3}){1,4}[a-z]{0,12})$`);
const POSTSCRIPT = new RegExp(`^(?:p\\.? ?){1,3}s\\b|^(?:${anyOf("postscript")})\\b`);
const ADVERT = new RegExp(`(?:^[*! ]{0,6}|\\| )(?:${anyOf("advert")})`);
const FULL_NAME = /^(?:\p{Lu}[\p{L}'’.-]{0,20} ?){1,4}(?:$|[|,])/u;
const FIRM = new RegExp(`\\b(?:${anyOf("company")})\\b`);
const HEAD_COUNT = new RegExp(`\\d ?(?:pax|${anyOf("people").replaceAll("*", "")})\\b`);
const LONGEST_MARKER = 240;
const MOST_SUBJECTS = 3;

function toLine(raw) {
  const marks = QUOTE_MARKS.exec(raw)?.[0] ?? "";
  const text = raw.slice(marks.length).trim().replace(/ {2,}/g, " ");
  const start = text.slice(0, LONGEST_MARKER);
  const key = /^[ -~]*$/.test(start) ? start.toLowerCase() : foldText(start);
  return { text, key, depth: marks.split(">").length - 1 };
}

/** A form may also say "From:" and "To:", so a header needs an address or a subject beside it. */
function headerLength(lines, first) {
  let count = 0;
  while (count < 9 && HEADER.test(lines[first + count]?.key ?? "")) count += 1;
  const block = lines.slice(first, first + count);
  const sender = block.find(({ key }) => SENDER.test(key));
  if (!sender) return 0;
  const isMail = sender.text.includes("@") || block.some(({ key }) => SUBJECT.test(key));
  return isMail || (count > 1 && !/\d/.test(sender.text) && /\d:\d\d/.test(block[1].text))
    ? count
    : 0;
}

/** Mail programs wrap a long "On …, somebody wrote:" over two lines. */
function attributionLength(lines, first) {
  const { key } = lines[first];
  if (DIVIDER.test(key) || (key.endsWith(":") && WROTE.test(key))) return 1;
  const wraps = /\d:\d\d/.test(key) && /20\d\d/.test(key) && WROTE.test(lines[first + 1]?.key);
  return wraps ? 2 : 0;
}

const isContactLine = ({ text }) => text.length < 110 && (PHONE.test(text) || text.includes("@"));
const isNameLine = ({ text }) => text.length < 70 && !/\d|[.?!] \p{L}+ \p{L}+ \p{L}/u.test(text);

function signatureStart(lines) {
  const written = lines.filter(({ text }) => text);
  const signOff = written.find(
    ({ key }, index) =>
      (index > 0 || (FULL_NAME.test(written[1]?.text) && FIRM.test(written[2]?.key))) &&
      SIGN_OFF.test(key) &&
      (!written[index + 1] || isNameLine(written[index + 1])),
  );
  if (signOff) return lines.indexOf(signOff);
  const lastBreak = lines.findLastIndex(({ text }, index) => !text && lines[index + 1]?.text);
  const tail = lines.slice(lastBreak + 1).filter(({ text }) => text);
  if (lastBreak < 1 || tail.length < 2 || lastBreak < lines.indexOf(written[0]))
    return lines.length;
  const hasContact = isNameLine(tail[0]) && !tail[0].text.includes(":") && tail.some(isContactLine);
  const isCard =
    hasContact || (FULL_NAME.test(tail[0].text) && tail.some(({ key }) => FIRM.test(key)));
  return isCard && !tail.some(({ key }) => HEAD_COUNT.test(key)) ? lastBreak : lines.length;
}

const withoutContacts = (text) => (/@|:\/\/|www\./.test(text) ? text.replace(CONTACT, " ") : text);

/** A spreadsheet's header and its one row, pasted with tabs, become lines of "label: value". */
function withRowAsForm(texts) {
  const first = texts.findIndex((text) => text.includes("\t"));
  if (first < 0 || /\d/.test(texts[first]) || texts[first + 2]?.includes("\t")) return texts;
  const [labels, values] = texts.slice(first, first + 2).map((text) => text.split("\t"));
  if (labels.length < 3 || labels.includes("") || labels.length !== values?.length) return texts;
  const form = labels.map((label, index) => `${label}: ${values[index]}`);
  return texts.toSpliced(first, 2, form.join("\n"));
}

function bodyOf(lines) {
  const end = signatureStart(lines);
  let inPostscript = false;
  const kept = lines.filter(({ key }, index) => {
    inPostscript = POSTSCRIPT.test(key) || (inPostscript && key !== "");
    return (index < end && !ADVERT.test(key)) || inPostscript || key === "";
  });
  const texts = kept.map(({ text }) => withoutContacts(text.replace(CHAT_STAMP, " ")));
  return withRowAsForm(texts).join("\n");
}

/** The messages of a thread, oldest first. A subject line counts as older than any of them. */
export function splitThread(text) {
  const lines = text.split(/\r\n|[\r\n]/).map(toLine);
  const byAge = new Map();
  const subjects = [];
  let headersSeen = 0;
  for (let index = 0; index < lines.length;) {
    const line = lines[index];
    const markerLength = headerLength(lines, index) || attributionLength(lines, index);
    const read = lines.slice(index, index + (markerLength || 1));
    const subject = read.find(({ key }) => SUBJECT.test(key));
    const topic = subject?.text.replace(/^[^:]*:(?:\s*\p{L}{2,3} ?:)*/u, "").trim();
    if (topic && subjects.length < MOST_SUBJECTS && !subjects.includes(topic)) subjects.push(topic);
    index += read.length;
    if (markerLength) {
      // Where the old message is quoted, unquoted lines below it still belong to the reply.
      const next = lines.slice(index, index + 3).find((later) => later.text);
      if (!next || next.depth <= line.depth) headersSeen += 1;
    } else if (!subject) {
      const age = headersSeen * 100 + line.depth;
      if (!byAge.has(age)) byAge.set(age, []);
      byAge.get(age).push(line);
    }
  }
  const bodies = [...byAge].sort(([a], [b]) => b - a).map(([, own]) => bodyOf(own));
  const messages = bodies
    .filter((body) => body.trim())
    .map((body, index) => ({ text: body, isReply: index > 0 }));
  return [...subjects.reverse().map((subject) => ({ text: subject })), ...messages];
}
