import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import Dot from "lucide-react-native/icons/dot";
import Info from "lucide-react-native/icons/info";
import X from "lucide-react-native/icons/x";
import AppText from "@components/AppText";
import IconLine from "@components/IconLine";
import Section from "@components/Section";
import { linesOf } from "@core/text";
import { formatInstant } from "@utils/display";

const TextList = ({ title, icon, texts }) =>
  texts.length > 0 && (
    <Section title={title} gap={6}>
      {texts.map((text, index) => (
        <IconLine key={index} icon={icon} tone="ink" text={text} />
      ))}
    </Section>
  );

const TermsPane = ({ proposal }) => {
  const { t } = useTranslation();

  return (
    <>
      <TextList
        title={t("common.smallPrint.inclusions")}
        icon={Check}
        texts={proposal.inclusions}
      />
      <TextList title={t("common.smallPrint.exclusions")} icon={X} texts={proposal.exclusions} />
      <TextList title={t("common.smallPrint.notes")} icon={Info} texts={proposal.notes} />
      <TextList title={t("proposal.terms")} icon={Dot} texts={linesOf(proposal.terms)} />
      <AppText variant="meta" tone="slate">
        {t("proposal.reviewedBy", {
          name: proposal.approvedByName,
          time: formatInstant(proposal.approvedAt),
        })}
      </AppText>
    </>
  );
};

export default TermsPane;
