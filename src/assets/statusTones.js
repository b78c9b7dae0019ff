/** The colour tokens of each kind of status: its ground, its text, and its dot or icon. */
const statusTones = {
  info: { fill: "sky", text: "ink", mark: "note" },
  good: { fill: "goodWash", text: "good", mark: "good" },
  warn: { fill: "cautionWash", text: "ink", mark: "ink" },
  bad: { fill: "badWash", text: "bad", mark: "bad" },
  quiet: { fill: "stone", text: "slate", mark: "slate" },
};

export default statusTones;
