const colors = {
  ink: "#121212",
  paper: "#FFFFFF",
  sky: "#BBDEF0",
  mist: "#D6ECF6",
  stone: "#E9E9E9",
  hairline: "#E5E7EB",
  slate: "#4A5C6A",
  sun: "#EFCA08",
  good: "#1B7433",
  bad: "#B02A37",
  note: "#0F6674",
  caution: "#FFC107",
  // Pale grounds for chips and notices in the status colours.
  goodWash: "#E3F3E7",
  badWash: "#FBE9EB",
  cautionWash: "#FFF3CD",
  scrim: "rgba(0, 0, 0, 0.6)",
  // Android reads "transparent" as no colour given, and would draw such text in black.
  clear: "rgba(255, 255, 255, 0)",
};

export default colors;
