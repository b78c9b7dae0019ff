import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ImagePlus from "lucide-react-native/icons/image-plus";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import AppText from "@components/AppText";
import MenuRow from "@components/MenuRow";
import Notice from "@components/Notice";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";

/** What the agent should know before forwarding the white-label copy. */
const CopyChecks = ({ replaced, mentionsMoney, hasLogo }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useViewer();

  return (
    <>
      {replaced.length > 0 && (
        <Notice kind="good" icon={ShieldCheck} title={t("proposal.copy.replaced")}>
          {replaced.map(({ times, ...words }) => (
            <AppText key={words.found}>
              {t("proposal.copy.replacement", { ...words, count: times })}
            </AppText>
          ))}
        </Notice>
      )}
      {mentionsMoney.length > 0 && (
        <Notice kind="warn" title={t("proposal.copy.mentionsMoney")}>
          {mentionsMoney.map((text) => (
            <AppText key={text}>{t("proposal.copy.quoted", { text })}</AppText>
          ))}
        </Notice>
      )}
      {!hasLogo && isAdmin && (
        <MenuRow
          icon={ImagePlus}
          title={t("proposal.brand.addLogo")}
          detail={t("proposal.copy.noLogo")}
          onPress={() => navigation.navigate(ROUTES.Brand)}
        />
      )}
    </>
  );
};

export default CopyChecks;
