import { useTranslation } from "react-i18next";
import { z } from "zod";
import ChoiceField from "@components/ChoiceField";
import FormField from "@components/FormField";
import useSchemaForm from "@hooks/useSchemaForm";
import EditSheet from "./EditSheet";

export const describeStay = (t, { place, nights }) => t("desk.stay", { place, count: nights });

const NightSheet = ({ sheet, proposal }) => {
  const { t } = useTranslation();
  const stayField = z.int(t("desk.chooseStay"));
  const schema = z.object({ fromStay: stayField, toStay: stayField });
  const form = useSchemaForm(schema, { fromStay: null, toStay: null });
  const stays = proposal.route.map((stay, value) => ({ value, label: describeStay(t, stay) }));
  const choice = { form, as: ChoiceField, options: stays };

  return (
    <EditSheet
      {...{ sheet, proposal, form }}
      title={t("desk.moveNight")}
      saveTitle={t("desk.moveIt")}
      toEdit={(move) => ({ type: "moveNight", ...move })}
    >
      <FormField {...choice} name="fromStay" label={t("desk.fromStay")} />
      <FormField {...choice} name="toStay" label={t("desk.toStay")} />
    </EditSheet>
  );
};

export default NightSheet;
