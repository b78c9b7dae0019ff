import { useState } from "react";
import { useTranslation } from "react-i18next";
import Plus from "lucide-react-native/icons/plus";
import usePlaces from "@hooks/usePlaces";
import Chip from "../Chip";
import FieldShell from "../FieldShell";
import OptionSheet from "../OptionSheet";
import RemovableChips from "./RemovableChips";

export const placeOptions = (places) =>
  places.map(({ name, localName, region, aliases }) => ({
    value: name,
    label: name,
    detail: [localName !== name && localName, region].filter(Boolean).join(" · "),
    keywords: aliases,
  }));

/** The chosen places as chips, and a search for more. The value is a list of names. */
const DestinationsField = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const { places, isPending, refetch } = usePlaces();
  const [searching, setSearching] = useState(false);
  const isEmpty = places.length === 0;
  const chips = value.map((title) => ({
    title,
    onRemove: () => onChange(value.filter((name) => name !== title)),
  }));

  return (
    <FieldShell
      label={t("brief.destinations")}
      hint={isEmpty && !isPending ? t("brief.noPlaces") : undefined}
      error={error}
    >
      <RemovableChips items={chips} selected>
        <Chip
          icon={Plus}
          title={t("brief.addPlace")}
          onPress={() => (isEmpty ? refetch() : setSearching(true))}
        />
      </RemovableChips>
      <OptionSheet
        visible={searching}
        title={t("brief.addPlace")}
        options={placeOptions(places.filter(({ name }) => !value.includes(name)))}
        onChoose={(name) => onChange([...value, name])}
        onClose={() => setSearching(false)}
      />
    </FieldShell>
  );
};

export default DestinationsField;
