import { useTranslation } from "react-i18next";
import { MAX_TOUR_DAYS } from "@core/limits";
import { GUIDE_LANGUAGES } from "@core/schemas/wishes";
import usePlaces from "@hooks/usePlaces";
import CountField from "../CountField";
import FieldShell from "../FieldShell";
import SelectField from "../SelectField";
import { placeOptions } from "./DestinationsField";
import RemovableChips from "./RemovableChips";
import { stayLabel } from "./wishLabels";

const wholeNights = (nights) =>
  Number.isFinite(nights) ? Math.min(Math.round(nights), MAX_TOUR_DAYS) : undefined;

/** Wishes about places and the guide, and those that only an email can state. */
const RouteWishes = ({ wishes, setWish, destinations }) => {
  const { t } = useTranslation();
  const { places } = usePlaces();
  const { stays = [], avoidPlaces = [], other = [] } = wishes;
  const airports = placeOptions(places.filter(({ airport }) => airport?.length !== 0));
  const languages = GUIDE_LANGUAGES.map((value) => ({
    value,
    label: t(`brief.language.${value}`),
  }));

  const select = (name, options) => ({
    options: [{ value: null, label: t("brief.noPreference") }, ...options],
    value: wishes[name] ?? null,
    onChange: (choice) => setWish(name, choice),
  });

  const stayIn = (place) => stays.find((stay) => stay.place === place) ?? { place };
  const changeStay = (place, change) => {
    const stay = { ...stayIn(place), ...change };
    const others = stays.filter((kept) => kept.place !== place);
    setWish("stays", stay.nights === undefined && !stay.hotelTier ? others : [...others, stay]);
  };

  const removable = (name, titleOf) => (item) => ({
    title: titleOf(item),
    onRemove: () =>
      setWish(
        name,
        wishes[name].filter((kept) => kept !== item),
      ),
  });
  const fromEmail = [
    ...stays
      .filter(({ place, hotelTier }) => hotelTier || !destinations.includes(place))
      .map(removable("stays", (stay) => stayLabel(t, stay))),
    ...avoidPlaces.map(removable("avoidPlaces", (place) => t("brief.avoid", { place }))),
    ...other.map(removable("other", String)),
  ];

  return (
    <>
      {destinations.map((place) => (
        <CountField
          key={place}
          label={t("brief.nightsIn", { place })}
          placeholder={t("brief.noPreference")}
          value={stayIn(place).nights ?? null}
          hint={stayIn(place).nights === 0 ? t("brief.dayTrip") : undefined}
          onChange={(nights) => changeStay(place, { nights: wholeNights(nights) })}
          max={MAX_TOUR_DAYS}
        />
      ))}
      <SelectField label={t("brief.arrivalPlace")} {...select("arrivalPlace", airports)} />
      <SelectField label={t("brief.departurePlace")} {...select("departurePlace", airports)} />
      <SelectField label={t("brief.guideLanguage")} {...select("guideLanguage", languages)} />
      {fromEmail.length > 0 && (
        <FieldShell label={t("brief.alsoAsked")}>
          <RemovableChips items={fromEmail} />
        </FieldShell>
      )}
    </>
  );
};

export default RouteWishes;
