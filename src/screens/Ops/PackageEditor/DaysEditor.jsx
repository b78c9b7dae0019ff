import { useState } from "react";
import { useTranslation } from "react-i18next";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import DayPlan from "@components/cards/DayPlan";
import FieldShell from "@components/FieldShell";
import PillButton from "@components/PillButton";
import RoundButton from "@components/RoundButton";
import Section from "@components/Section";
import { MAX_TOUR_DAYS } from "@core/limits";
import { numberDays } from "@core/packages";
import useFormField from "@hooks/useFormField";
import { translateMessage } from "@locales/setup";
import DaySheet from "./DaySheet";

/** A fault may sit on a field, or on one of its lines. */
const messageOf = (fault) => translateMessage([fault].flat().find(Boolean)?.message);

/** A new day starts where the last one was, and the group sleeps there in between. */
function withNewDay(days) {
  const last = days.at(-1);
  const city = last?.overnight || last?.city || "";
  const fresh = { city, heading: "", items: [], meals: last ? ["breakfast"] : [] };
  return last ? [...days.slice(0, -1), { ...last, overnight: city }, fresh] : [fresh];
}

const DaysEditor = ({ form }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useFormField(form, "dayPlan");
  const [index, setIndex] = useState(0);
  const [open, setOpen] = useState(false);
  const days = field.value;
  const shown = numberDays(days).map((day) => ({ ...day, items: day.items.filter(Boolean) }));

  const faultsAt = (at) =>
    Object.fromEntries(
      Object.entries(fieldState.error?.[at] ?? {}).map(([name, fault]) => [name, messageOf(fault)]),
    );

  const openAt = (at) => {
    setIndex(at);
    setOpen(true);
  };

  const add = () => {
    field.onChange(withNewDay(days));
    openAt(days.length);
  };

  const change = (changes) =>
    field.onChange(days.map((day, at) => (at === index ? { ...day, ...changes } : day)));

  const others = () => days.filter((_, at) => at !== index);

  const move = (step) => {
    const moved = others();
    moved.splice(index + step, 0, days[index]);
    field.onChange(moved);
    setIndex(index + step);
  };

  const remove = () => {
    setOpen(false);
    setIndex(Math.max(0, index - 1));
    field.onChange(others());
  };

  return (
    <Section title={t("packages.dayByDay")}>
      <DayPlan
        days={shown}
        renderAction={({ day }) => (
          <RoundButton
            icon={Pencil}
            label={t("packages.editDay", { day })}
            onPress={() => openAt(day - 1)}
          />
        )}
        renderFooter={({ day }) =>
          Object.entries(faultsAt(day - 1)).map(([name, message]) => (
            <FieldShell key={name} error={message} />
          ))
        }
      />
      <FieldShell error={translateMessage(fieldState.error?.message)}>
        <PillButton
          kind="second"
          icon={Plus}
          compact
          title={t("packages.addDay")}
          disabled={days.length >= MAX_TOUR_DAYS}
          onPress={add}
        />
      </FieldShell>
      {days[index] && (
        <DaySheet
          visible={open}
          day={{ ...days[index], day: index + 1 }}
          isLast={index === days.length - 1}
          faults={faultsAt(index)}
          onChange={change}
          onMove={move}
          onRemove={remove}
          onClose={() => setOpen(false)}
        />
      )}
    </Section>
  );
};

export default DaysEditor;
