import { useTranslation } from "react-i18next";
import { TIER_NAMES, TIERS } from "@core/tiers";
import ChoiceField from "./ChoiceField";

/** Chooses a partner's tier, and says what it gives. */
const TierField = (field) => {
  const { t } = useTranslation();

  return (
    <ChoiceField
      label={t("setup.tier")}
      hint={t("setup.tierHint", TIERS[field.value])}
      options={TIER_NAMES.map((value) => ({ value, label: t(`common.tier.${value}`) }))}
      {...field}
    />
  );
};

export default TierField;
