import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { radii } from "@assets/metrics";
import AppText from "@components/AppText";
import CoverPhoto from "@components/CoverPhoto";
import DemoMark from "@components/DemoMark";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import Notice from "@components/Notice";
import PageIntro from "@components/PageIntro";
import PillButton from "@components/PillButton";
import { signInSchema } from "@core/schemas/accounts";
import useFit from "@hooks/useFit";
import useSchemaForm from "@hooks/useSchemaForm";
import useSession from "@hooks/useSession";
import { useSignIn, useWelcome } from "@hooks/useSignIn";
import ROUTES from "@navigation/routeNames";
import DemoAccounts from "./DemoAccounts";

const InviteSignIn = ({ navigation }) => {
  const { t } = useTranslation();
  const { fit } = useFit();
  const { forcedOut } = useSession();
  const { data: welcome } = useWelcome();
  const signIn = useSignIn();
  const form = useSchemaForm(signInSchema, { email: "" });
  const email = form.watch("email").trim().toLowerCase();
  // A refusal is about the address that was sent, so it goes once that is edited.
  const failure = signIn.input?.email === email ? signIn.error : null;
  const isUninvited = failure?.code === "not_invited";
  // A code may still be valid, or come from the manager, when no more can be mailed.
  const mailFailed = [429, 503].includes(failure?.status);

  const enterCode = (delivery) => navigation.navigate(ROUTES.CodeEntry, { email, delivery });

  const submit = form.submit(signIn, {
    onSuccess: ({ delivery }) => delivery && enterCode(delivery),
    onError: (error) => error.code === "not_invited",
  });

  return (
    <FormFrame
      title={t("auth.appName")}
      subtitle={welcome?.operatorName}
      action={welcome?.demo && <DemoMark />}
    >
      <CoverPhoto scene="karst" style={[styles.cover, { height: fit(150) }]} />
      <PageIntro title={t("auth.signInTitle")} subtitle={t("auth.signInText")} />
      {forcedOut && !failure && <Notice text={t("auth.sessionEnded")} />}
      <FormField
        form={form}
        name="email"
        kind="email"
        label={t("auth.email")}
        placeholder={t("auth.emailExample")}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {isUninvited && (
        <Notice kind="bad" title={t("auth.uninvitedTitle")} text={t("auth.uninvitedText")} />
      )}
      <View>
        <PillButton title={t("auth.signIn")} busy={signIn.busy} needsServer onPress={submit} />
        {mailFailed && (
          <PillButton kind="link" title={t("auth.haveCode")} onPress={() => enterCode("manager")} />
        )}
        <View style={styles.invitation}>
          <AppText tone="slate">{t("auth.notPartner")}</AppText>
          <PillButton
            kind="link"
            role="link"
            title={t("auth.requestAccess")}
            onPress={() => navigation.navigate(ROUTES.RequestAccess, { email })}
          />
        </View>
      </View>
      {welcome?.demo && <DemoAccounts accounts={welcome.accounts} onChoose={signIn.run} />}
    </FormFrame>
  );
};

export default InviteSignIn;

const styles = StyleSheet.create({
  cover: { borderRadius: radii.sheet },
  invitation: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
    marginTop: 4,
  },
});
