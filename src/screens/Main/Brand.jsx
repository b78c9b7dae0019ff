import { Image, StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import ImagePlus from "lucide-react-native/icons/image-plus";
import AppText from "@components/AppText";
import Card from "@components/Card";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import PendingFrame from "@components/frames/PendingFrame";
import NumberField from "@components/NumberField";
import PillButton from "@components/PillButton";
import Section from "@components/Section";
import SubmitBar from "@components/SubmitBar";
import { formatAmount } from "@core/money";
import { sellingPrice } from "@core/prices";
import { brandSchema } from "@core/schemas/accounts";
import { pickFile } from "@device/filePicker";
import { useBrand, useRemoveLogo, useSaveBrand, useUploadLogo } from "@hooks/useCopies";
import useSchemaForm from "@hooks/useSchemaForm";
import { announceFailure } from "@utils/announce";

const EXAMPLE_NET = "1000.00";

const LogoCard = ({ brand: { logo, companyName } }) => {
  const { t } = useTranslation();
  const upload = useUploadLogo(t("proposal.brand.logoSaved"));
  const remove = useRemoveLogo(t("proposal.brand.logoRemoved"));
  const choose = () => pickFile("image").then((file) => file && upload.run(file), announceFailure);

  return (
    <Section title={t("proposal.brand.logo")}>
      <Card flat style={styles.stage}>
        {logo ? (
          <Image
            source={{ uri: logo }}
            resizeMode="contain"
            accessibilityLabel={t("proposal.brand.logoOf", { name: companyName })}
            style={styles.logo}
          />
        ) : (
          <AppText variant="title" style={styles.name}>
            {companyName}
          </AppText>
        )}
      </Card>
      <AppText variant="meta" tone="slate">
        {t("proposal.brand.logoHint")}
      </AppText>
      <View style={styles.buttons}>
        <PillButton
          compact
          kind="second"
          icon={ImagePlus}
          title={t(logo ? "proposal.brand.replaceLogo" : "proposal.brand.addLogo")}
          busy={upload.busy}
          needsServer
          onPress={choose}
        />
        {logo ? (
          <PillButton
            compact
            kind="danger"
            title={t("proposal.brand.removeLogo")}
            busy={remove.busy}
            needsServer
            onPress={() => remove.run()}
          />
        ) : null}
      </View>
    </Section>
  );
};

const BrandForm = ({ brand, onSaved }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(brandSchema, { defaultMarkupPct: brand.defaultMarkupPct });
  const save = useSaveBrand(t("proposal.brand.saved"));
  const { data: typed } = brandSchema.safeParse(form.watch());
  const example =
    typed &&
    t("proposal.brand.example", {
      net: formatAmount(EXAMPLE_NET),
      price: formatAmount(sellingPrice(EXAMPLE_NET, typed.defaultMarkupPct)),
    });

  return (
    <FormFrame
      title={t("proposal.brand.title")}
      subtitle={t("proposal.brand.subtitle")}
      form={form}
      footer={
        <SubmitBar
          title={t("common.save")}
          busy={save.busy}
          onPress={form.submit(save, { onSuccess: onSaved })}
        />
      }
    >
      <LogoCard brand={brand} />
      <Section title={t("proposal.brand.prices")}>
        <FormField
          form={form}
          name="defaultMarkupPct"
          as={NumberField}
          label={t("proposal.brand.markup")}
          unit="%"
          hint={example}
        />
      </Section>
    </FormFrame>
  );
};

const Brand = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useBrand();
  if (query.data) return <BrandForm brand={query.data} onSaved={() => navigation.goBack()} />;

  return <PendingFrame title={t("proposal.brand.title")} query={query} />;
};

export default Brand;

const styles = StyleSheet.create({
  stage: { minHeight: 132, alignItems: "center", justifyContent: "center" },
  logo: { width: "80%", height: 88 },
  name: { textAlign: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
});
