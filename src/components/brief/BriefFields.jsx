import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";
import { MAX_PAX, MIN_PAX } from "@core/limits";
import { HOTEL_TIERS } from "@core/schemas/fields";
import ChoiceField from "../ChoiceField";
import CountField from "../CountField";
import FormField from "../FormField";
import Section from "../Section";
import DestinationsField from "./DestinationsField";
import TourDatesField from "./TourDatesField";
import WishesFold from "./WishesFold";

/**
 * All of a brief, on a form from `useBriefForm`. `renderNote(group)` adds something under pax,
 * dates, destinations, hotelTier or wishes. `days` is the trip's length, when that is known.
 */
const BriefFields = ({ form, days, renderNote }) => {
  const { t } = useTranslation();
  const tiers = HOTEL_TIERS.map((value) => ({ value, label: t("common.stars", { count: value }) }));

  return (
    <>
      <Section title={t("brief.who")} icon={Users} gap={6}>
        <FormField
          form={form}
          name="pax"
          as={CountField}
          label={t("brief.pax")}
          placeholder={t("brief.paxRange", { min: MIN_PAX, max: MAX_PAX })}
          min={MIN_PAX}
          max={MAX_PAX}
        />
        {renderNote?.("pax")}
      </Section>
      <Section title={t("brief.when")} icon={CalendarDays} gap={6}>
        <TourDatesField form={form} days={days} />
        {renderNote?.("dates")}
      </Section>
      <Section title={t("brief.where")} icon={MapPin} gap={6}>
        <FormField form={form} name="destinations" as={DestinationsField} />
        {renderNote?.("destinations")}
      </Section>
      <Section title={t("brief.hotels")} icon={BedDouble} gap={6}>
        <FormField
          form={form}
          name="hotelTier"
          as={ChoiceField}
          label={t("brief.hotelTier")}
          options={tiers}
        />
        {renderNote?.("hotelTier")}
      </Section>
      <WishesFold form={form} />
      {renderNote?.("wishes")}
    </>
  );
};

export default BriefFields;
