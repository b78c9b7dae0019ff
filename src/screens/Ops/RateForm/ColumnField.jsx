import { useTranslation } from "react-i18next";
import ChoiceField from "@components/ChoiceField";
import DayField from "@components/DayField";
import FormField from "@components/FormField";
import PillButton from "@components/PillButton";
import SelectField from "@components/SelectField";
import SwitchCard from "@components/SwitchCard";
import { CURRENCY } from "@core/money";
import usePlaces from "@hooks/usePlaces";
import { translateMessage } from "@locales/setup";
import { choiceLabel } from "@utils/rateText";

const MOST_CHIPS = 8;

const OptionalDayField = (props) => {
  const { t } = useTranslation();
  const title = t("rates.clear", { label: props.label });

  return (
    <>
      <DayField {...props} />
      {props.value && <PillButton kind="link" title={title} onPress={() => props.onChange(null)} />}
    </>
  );
};

/** The field that suits one column of a catalogue table. */
const ColumnField = ({ form, column }) => {
  const { t } = useTranslation();
  const { places } = usePlaces();
  const { key, type, choices, required } = column;

  const options = choices?.map((value) => ({ value, label: choiceLabel(value) }));
  const orNone = (all) => (required ? all : [{ value: null, label: t("rates.notSet") }, ...all]);
  const number = { kind: column.min < 0 ? undefined : "decimal" };
  const byType = {
    text: () => ({ lines: ["text", "note", "phrase"].includes(key) ? 3 : 1 }),
    whole: () => number,
    number: () => number,
    amount: () => ({ ...number, unit: CURRENCY }),
    monthDay: () => ({ placeholder: t("rates.monthDayExample") }),
    time: () => ({ placeholder: t("rates.timeExample") }),
    day: () => ({ as: required ? DayField : OptionalDayField }),
    yesNo: () => ({ as: SwitchCard }),
    place: () => ({
      as: SelectField,
      options: orNone(places.map(({ name }) => ({ value: name, label: name }))),
    }),
    choice: () => ({
      as: choices.length > MOST_CHIPS ? SelectField : ChoiceField,
      options: orNone(options),
    }),
    list: () =>
      choices
        ? { as: ChoiceField, multiple: true, options }
        : { lines: 3, placeholder: t("rates.listExample") },
  };

  return (
    <FormField
      form={form}
      name={key}
      label={translateMessage(column.label)}
      hint={translateMessage(column.hint)}
      {...byType[type]()}
    />
  );
};

export default ColumnField;
