// Times of day are minutes after midnight.
export const HOUR = 60;

export const at = (time) => Number(time.slice(0, 2)) * HOUR + Number(time.slice(3, 5));

export const formatTime = (minutes) =>
  [Math.floor(minutes / HOUR) % 24, minutes % HOUR]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");

export const minutesOf = (hours) => Math.round(hours * HOUR);

export const lengthOf = (slot) => slot.end - slot.start;

export const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

export const DUSK = at("18:00");
export const EVENING = at("17:00");
