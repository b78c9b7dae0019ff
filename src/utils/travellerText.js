import i18next from "i18next";
import english from "i18n-iso-countries/langs/en.json";
import { formatDay } from "@core/days";
import { ROOM_TYPES } from "@core/schemas/traveller";

// On Hermes, `localeCompare` builds a native collator for each comparison.
const { compare } = new Intl.Collator("en");

/** For a SelectField. A country is also found by its code and its other names. */
export const COUNTRY_OPTIONS = Object.entries(english.countries)
  .map(([code, names]) => {
    const [label, ...otherNames] = [names].flat();
    return { value: code, label, keywords: [code, ...otherNames] };
  })
  .sort((a, b) => compare(a.label, b.label));

const countryName = (code) => COUNTRY_OPTIONS.find(({ value }) => value === code)?.label;

export const roomName = (roomType) => i18next.t(`bookings.room.${roomType}`);

export const roomOptions = () => ROOM_TYPES.map((value) => ({ value, label: roomName(value) }));

/** "Germany · 14 Mar 1985", without what is not known. */
export const describeOrigin = ({ nationality, dob }) =>
  [countryName(nationality), dob && formatDay(dob)].filter(Boolean).join(" · ");

/** "2 in singles · 8 in twins" */
export const describeRooms = (travellers) =>
  ROOM_TYPES.map((roomType) => [
    roomType,
    travellers.filter((it) => it.roomType === roomType).length,
  ])
    .filter(([, count]) => count > 0)
    .map(([roomType, count]) => i18next.t(`bookings.roomCount.${roomType}`, { count }))
    .join(" · ");
