import { useTranslation } from "react-i18next";
import { z } from "zod";
import FormField from "@components/FormField";
import { dayTextFields, programTextFields } from "@core/schemas/draftEdits";
import { linesOf } from "@core/text";
import useSchemaForm from "@hooks/useSchemaForm";
import EditSheet from "./EditSheet";

const daySchema = z.preprocess(
  ({ items, ...others }) => ({ ...others, items: linesOf(items) }),
  dayTextFields,
);

export const DayTextSheet = ({ sheet, proposal, day }) => {
  const { t } = useTranslation();
  const { heading, items, city, hotel, overnight } = day;
  // In a planned draft, the route decides where the group is.
  const where = proposal.planned ? {} : { city, hotel: hotel ?? "" };
  const form = useSchemaForm(daySchema, { heading, items: items.join("\n\n"), ...where });

  return (
    <EditSheet
      {...{ sheet, proposal, form }}
      title={t("desk.day", { day: day.day })}
      toEdit={(text) => ({ type: "editDay", day: day.day, ...text })}
    >
      <FormField form={form} name="heading" label={t("desk.text.heading")} />
      <FormField
        form={form}
        name="items"
        lines={9}
        label={t("desk.text.items")}
        hint={t("desk.text.itemsHint")}
      />
      {!proposal.planned && <FormField form={form} name="city" label={t("desk.text.city")} />}
      {!proposal.planned && overnight ? (
        <FormField form={form} name="hotel" label={t("desk.text.hotel")} />
      ) : null}
    </EditSheet>
  );
};

export const ProgramSheet = ({ sheet, proposal }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(programTextFields, { title: proposal.title, intro: proposal.intro });

  return (
    <EditSheet
      {...{ sheet, proposal, form }}
      title={t("desk.editProgram")}
      toEdit={(text) => ({ type: "editProgram", ...text })}
    >
      <FormField form={form} name="title" label={t("desk.text.title")} />
      <FormField form={form} name="intro" lines={6} label={t("desk.text.intro")} />
    </EditSheet>
  );
};
