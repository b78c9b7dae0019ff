import { StyleSheet, View } from "react-native";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import useFormField from "@hooks/useFormField";
import { translateMessage } from "@locales/setup";
import FoldPanel from "../FoldPanel";
import FormField from "../FormField";
import NumberField from "../NumberField";
import TextField from "../TextField";
import RouteWishes from "./RouteWishes";
import WishChoices from "./WishChoices";
import { summaryOf } from "./wishLabels";

const isUnset = (value) => !value || value.length === 0;

/** Everything beyond the four main fields, folded away under a summary. */
const WishesFold = ({ form }) => {
  const { t } = useTranslation();
  const { control } = form;
  const { field } = useFormField(form, "wishes");
  const { errors, submitCount } = useFormState({ control });
  const [freePlaces, singles, destinations] = useWatch({
    control,
    name: ["freePlaces", "singles", "destinations"],
  });
  const wishes = field.value;
  const hasFault = Boolean(errors.wishes || errors.freePlaces || errors.singles);

  const setWish = (name, value) => {
    const { [name]: _replaced, ...others } = wishes;
    field.onChange(isUnset(value) ? others : { ...wishes, [name]: value });
  };

  return (
    <FoldPanel
      // Each try at submitting starts the fold afresh, open if a fault is inside it.
      key={submitCount}
      startOpen={hasFault}
      title={t("brief.wishes")}
      detail={summaryOf(t, { wishes, freePlaces, singles }) || t("brief.wishesHint")}
    >
      <View style={styles.pair}>
        {["freePlaces", "singles"].map((name) => (
          <FormField
            key={name}
            form={form}
            name={name}
            as={NumberField}
            inputMode="numeric"
            placeholder="0"
            label={t(`brief.count.${name}`)}
            style={styles.half}
          />
        ))}
      </View>
      <TextField
        kind="decimal"
        label={t("brief.budget")}
        unit={t("brief.budgetUnit")}
        value={wishes.budgetPerPax}
        error={translateMessage(errors.wishes?.budgetPerPax?.message)}
        onChange={(amount) => setWish("budgetPerPax", amount)}
      />
      <WishChoices wishes={wishes} setWish={setWish} />
      <RouteWishes wishes={wishes} setWish={setWish} destinations={destinations} />
    </FoldPanel>
  );
};

export default WishesFold;

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 10 },
  half: { flex: 1 },
});
