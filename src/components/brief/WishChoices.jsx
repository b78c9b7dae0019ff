import { useTranslation } from "react-i18next";
import { DIETS, EVENT_KINDS, INTERESTS, PACES, PROGRAM_TYPES } from "@core/schemas/wishes";
import ChoiceField from "../ChoiceField";
import CountField from "../CountField";
import SwitchCard from "../SwitchCard";
import { dietLabel, eventLabel } from "./wishLabels";

/** Chips for a list of `{ kind, … }`. A chosen one keeps the details that the email gave. */
const KindsField = ({ kinds, value = [], onChange, labelOf, label }) => {
  const wishOf = (kind) => value.find((wish) => wish.kind === kind) ?? { kind };

  return (
    <ChoiceField
      multiple
      label={label}
      options={kinds.map((kind) => ({ value: kind, label: labelOf(wishOf(kind)) }))}
      value={value.map(({ kind }) => kind)}
      onChange={(chosen) => onChange([...new Set(chosen)].map(wishOf))}
    />
  );
};

/** The wishes that are a choice among a few words. */
const WishChoices = ({ wishes, setWish }) => {
  const { t } = useTranslation();
  const conference = wishes.events?.find(({ kind }) => kind === "conference");

  // Tapping the chosen chip again clears it, since every wish is optional.
  const oneOf = (name) => ({
    value: wishes[name],
    onChange: (choice) => setWish(name, choice === wishes[name] ? null : choice),
  });

  const setConferenceDays = (days) =>
    setWish(
      "events",
      wishes.events.map((event) =>
        event === conference ? { ...event, days: days || undefined } : event,
      ),
    );

  return (
    <>
      <ChoiceField
        label={t("brief.program")}
        options={PROGRAM_TYPES.map((value) => ({ value, label: t(`brief.programType.${value}`) }))}
        {...oneOf("programType")}
      />
      <KindsField
        label={t("brief.events")}
        kinds={EVENT_KINDS}
        labelOf={(event) => eventLabel(t, event)}
        value={wishes.events}
        onChange={(events) => setWish("events", events)}
      />
      {conference && (
        <CountField
          label={t("brief.conferenceDays")}
          value={conference.days ?? null}
          onChange={(days) => setConferenceDays(Math.min(Math.round(days * 2) / 2, 10))}
          max={10}
        />
      )}
      <ChoiceField
        multiple
        label={t("brief.interests")}
        options={INTERESTS.map((value) => ({ value, label: t(`brief.interest.${value}`) }))}
        value={wishes.interests}
        onChange={(interests) => setWish("interests", interests)}
      />
      <ChoiceField
        label={t("brief.paceLabel")}
        options={PACES.map((value) => ({ value, label: t(`brief.pace.${value}`) }))}
        {...oneOf("pace")}
      />
      <KindsField
        label={t("brief.diets")}
        kinds={DIETS}
        labelOf={(diet) => dietLabel(t, diet)}
        value={wishes.diets}
        onChange={(diets) => setWish("diets", diets)}
      />
      <SwitchCard
        label={t("brief.mobility")}
        hint={t("brief.mobilityHint")}
        value={wishes.limitedMobility}
        onChange={(limited) => setWish("limitedMobility", limited)}
      />
    </>
  );
};

export default WishChoices;
