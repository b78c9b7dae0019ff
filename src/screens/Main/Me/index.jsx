import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Bell from "lucide-react-native/icons/bell";
import LogOut from "lucide-react-native/icons/log-out";
import Palette from "lucide-react-native/icons/palette";
import Users from "lucide-react-native/icons/users";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import ConfirmSheet from "@components/ConfirmSheet";
import DemoMark from "@components/DemoMark";
import PageFrame from "@components/frames/PageFrame";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import { useSignOut } from "@hooks/useSignIn";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";
import Standing from "./Standing";

const Me = ({ navigation }) => {
  const { t } = useTranslation();
  const { name, email, role, partner, operator, demo, isAdmin } = useViewer();
  const signOut = useSignOut();
  const [leaving, setLeaving] = useState(false);
  const company = partner?.companyName ?? operator.name;

  return (
    <PageFrame title={t("common.tab.Me")} action={demo && <DemoMark />}>
      <View style={styles.identity}>
        <Avatar name={name} size={60} />
        <View style={styles.words}>
          <AppText variant="section">{name}</AppText>
          <AppText tone="slate">
            {[t(`common.role.${role}`), company].filter(Boolean).join(" · ")}
          </AppText>
          <AppText variant="meta" tone="slate">
            {email}
          </AppText>
        </View>
      </View>
      {partner && <Standing />}
      {isAdmin && (
        <Section title={t("account.agency")} gap={8}>
          <MenuRow
            icon={Users}
            title={t("account.colleagues")}
            detail={t("account.colleaguesDetail")}
            onPress={() => navigation.navigate(ROUTES.Colleagues)}
          />
          <MenuRow
            icon={Palette}
            title={t("account.brand")}
            detail={t("account.brandDetail")}
            onPress={() => navigation.navigate(ROUTES.Brand)}
          />
        </Section>
      )}
      <Section title={t("account.settings")} gap={8}>
        <MenuRow
          icon={Bell}
          title={t("account.alerts.title")}
          onPress={() => navigation.navigate(ROUTES.AlertChoices)}
        />
        <MenuRow
          icon={LogOut}
          tone="bad"
          title={t("account.signOut")}
          chevron={false}
          onPress={() => setLeaving(true)}
        />
      </Section>
      <ConfirmSheet
        visible={leaving}
        title={t("account.signOutTitle")}
        text={t("account.signOutText")}
        confirmTitle={t("account.signOut")}
        danger
        needsServer={false}
        busy={signOut.busy}
        onConfirm={signOut.run}
        onClose={() => setLeaving(false)}
      />
    </PageFrame>
  );
};

export default Me;

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
  words: { flex: 1 },
});
