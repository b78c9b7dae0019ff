import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Clock from "lucide-react-native/icons/clock";
import Globe from "lucide-react-native/icons/globe";
import Mail from "lucide-react-native/icons/mail";
import MailPlus from "lucide-react-native/icons/mail-plus";
import UserRound from "lucide-react-native/icons/user-round";
import AppText from "@components/AppText";
import Card from "@components/Card";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import IconLine from "@components/IconLine";
import PagedList from "@components/PagedList";
import PillButton from "@components/PillButton";
import SegmentBar from "@components/SegmentBar";
import { useAccessRequests } from "@hooks/useSetup";
import { formatInstant } from "@utils/display";
import DecisionSheet from "./DecisionSheet";

const STATUSES = ["new", "approved", "rejected"];
const BUTTON_KINDS = { reject: "quiet", approve: "main" };

const ApplicantCard = ({ request, onDecide }) => {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText variant="heading">{request.company}</AppText>
      <IconLine icon={Globe} text={request.country} />
      <IconLine icon={UserRound} text={request.contactName} />
      <IconLine icon={Mail} text={request.email} />
      <IconLine icon={Clock} text={formatInstant(request.createdAt)} />
      {request.status === "new" && (
        <View style={styles.buttons}>
          {Object.entries(BUTTON_KINDS).map(([verdict, kind]) => {
            const title = t(`setup.access.verdict.${verdict}.button`);
            return (
              <PillButton
                key={verdict}
                kind={kind}
                compact
                title={title}
                label={`${title} ${request.company}`}
                needsServer
                onPress={() => onDecide(verdict)}
                style={styles.button}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
};

const AccessRequests = () => {
  const { t } = useTranslation();
  const [status, setStatus] = useState("new");
  const [decision, setDecision] = useState(null);
  const segments = STATUSES.map((value) => ({ value, label: t(`setup.access.status.${value}`) }));

  return (
    <PageFrame
      title={t("setup.menu.AccessRequests.title")}
      scroll={false}
      pinned={<SegmentBar options={segments} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={useAccessRequests(status)}
        renderItem={({ item }) => (
          <ApplicantCard
            request={item}
            onDecide={(verdict) => setDecision({ request: item, verdict, visible: true })}
          />
        )}
        empty={
          <EmptyNote
            icon={MailPlus}
            title={t(`setup.access.none.${status}`)}
            text={t("setup.access.noneText")}
          />
        }
      />
      {decision && (
        <DecisionSheet
          key={decision.request.id}
          {...decision}
          onClose={() => setDecision({ ...decision, visible: false })}
        />
      )}
    </PageFrame>
  );
};

export default AccessRequests;

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 10, marginTop: 4 },
  button: { flex: 1 },
});
