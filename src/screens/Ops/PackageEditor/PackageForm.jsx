import { useEffect, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ChoiceField from "@components/ChoiceField";
import ConfirmSheet from "@components/ConfirmSheet";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import PillButton from "@components/PillButton";
import Section from "@components/Section";
import SubmitBar from "@components/SubmitBar";
import { CURRENCY } from "@core/money";
import { HOTEL_TIERS } from "@core/schemas/fields";
import { PACKAGE_KINDS, packageEditSchema, packageSchema } from "@core/schemas/package";
import { useSavePackage } from "@hooks/usePackageDesk";
import useSchemaForm from "@hooks/useSchemaForm";
import ROUTES from "@navigation/routeNames";
import ClosedDatesField from "./ClosedDatesField";
import CoverField from "./CoverField";
import DaysEditor from "./DaysEditor";
import LinesField from "./LinesField";
import SaleControls from "./SaleControls";

const BLANK = {
  title: "",
  kind: "tour",
  summary: "",
  hotelTier: 4,
  pricePerPax: "",
  scene: "karst",
  dayPlan: [],
  inclusions: [],
  exclusions: [],
  closedDates: [],
};

/** Edits the `stored` package, or a new one. */
const PackageForm = ({ stored }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(stored ? packageEditSchema : packageSchema, stored ?? BLANK);
  const save = useSavePackage(stored?.id);
  const [clash, setClash] = useState(null);
  const { isDirty } = form.formState;
  const field = (name) => ({ form, name, label: t(`packages.field.${name}`) });

  // A colleague's change is taken in only while nothing typed here would be lost.
  useEffect(() => {
    if (!isDirty && stored?.version > form.getValues("version")) form.reset(stored);
  }, [form, isDirty, stored]);

  const submit = form.submit(save, {
    onSuccess: (saved) =>
      stored
        ? form.reset(saved)
        : navigation.replace(ROUTES.PackageEditor, { packageId: saved.id }),
    onError(error) {
      if (error.code !== "stale_version") return false;
      setClash(error.details);
      return true;
    },
  });

  const keepMine = () => {
    form.setValue("version", clash.version);
    setClash(null);
    submit();
  };

  const takeTheirs = () => {
    form.reset(stored);
    setClash(null);
  };

  return (
    <FormFrame
      title={stored ? t("packages.edit") : t("packages.new")}
      form={form}
      footer={
        <SubmitBar
          title={stored ? t("common.save") : t("packages.publish")}
          disabled={Boolean(stored) && !isDirty}
          busy={save.busy}
          onPress={submit}
        />
      }
    >
      {stored && <SaleControls stored={stored} hasChanges={isDirty} />}
      <FormField {...field("title")} />
      <FormField
        {...field("pricePerPax")}
        kind="decimal"
        unit={CURRENCY}
        hint={t("packages.priceHint")}
      />
      <FormField
        {...field("kind")}
        as={ChoiceField}
        options={PACKAGE_KINDS.map((value) => ({ value, label: t(`packages.kind.${value}`) }))}
      />
      <FormField
        {...field("hotelTier")}
        as={ChoiceField}
        options={HOTEL_TIERS.map((count) => ({
          value: count,
          label: t("common.stars", { count }),
        }))}
      />
      <FormField {...field("summary")} lines={6} />
      <Section title={t("packages.closedDates")}>
        <FormField form={form} name="closedDates" as={ClosedDatesField} />
      </Section>
      <Section title={t("packages.cover")}>
        <FormField form={form} name="scene" as={CoverField} stored={stored} />
      </Section>
      <DaysEditor form={form} />
      {["inclusions", "exclusions"].map((name) => (
        <FormField
          key={name}
          form={form}
          name={name}
          as={LinesField}
          label={t(`common.smallPrint.${name}`)}
        />
      ))}
      <ConfirmSheet
        visible={clash !== null}
        title={t("packages.clashTitle")}
        text={t("packages.clashText")}
        confirmTitle={t("packages.keepMine")}
        cancelTitle={t("common.keepEditing")}
        danger
        onConfirm={keepMine}
        onClose={() => setClash(null)}
      >
        <PillButton kind="second" title={t("packages.takeTheirs")} onPress={takeTheirs} />
      </ConfirmSheet>
    </FormFrame>
  );
};

export default PackageForm;
