import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import TravellerRow from "@components/cards/TravellerRow";
import ConfirmSheet from "@components/ConfirmSheet";
import EmptyNote from "@components/EmptyNote";
import PagedList from "@components/PagedList";
import PillButton from "@components/PillButton";
import RowWords from "@components/RowWords";
import { isBookingOpen } from "@core/bookingStatuses";
import { useExportManifest, useManifest } from "@hooks/useManifest";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";
import { describeRooms } from "@utils/travellerText";

const FullPrompt = ({ booking, step, setStep, showPane }) => {
  const { t } = useTranslation();
  const { isOps } = useViewer();

  return (
    <ConfirmSheet
      visible={step === "asking"}
      title={t("bookings.manifest.full")}
      text={t(isOps ? "bookings.manifest.fullOpsText" : "bookings.manifest.fullText", booking)}
      confirmTitle={t(isOps ? "bookings.manifest.toOverview" : "bookings.manifest.askManager")}
      needsServer={false}
      onConfirm={() => setStep("agreed")}
      onHidden={() => step === "agreed" && showPane(isOps ? "overview" : "chat")}
      onClose={() => setStep("idle")}
    />
  );
};

const ManifestPane = ({ booking, showPane }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useManifest(booking.id);
  const exporting = useExportManifest(booking);
  const [promptStep, setPromptStep] = useState("idle");
  const travellers = query.data ?? [];
  const { pax, travellerCount } = booking;
  const isOpen = isBookingOpen(booking.status);

  const open = (route, params) => navigation.navigate(route, { bookingId: booking.id, ...params });
  const add = () => (travellerCount < pax ? open(ROUTES.TravellerForm) : setPromptStep("asking"));

  const header = (
    <>
      <View style={styles.row}>
        <RowWords
          variant="section"
          title={t("bookings.manifest.count", { travellerCount, pax })}
          detail={describeRooms(travellers)}
        />
        {travellerCount > 0 && (
          <PillButton
            kind="link"
            title={t("bookings.manifest.export")}
            needsServer
            busy={exporting.busy}
            onPress={() => exporting.run()}
          />
        )}
      </View>
      {isOpen && (
        <View style={styles.row}>
          <PillButton
            compact
            needsServer
            icon={Plus}
            title={t("bookings.manifest.add")}
            onPress={add}
            style={styles.half}
          />
          <PillButton
            compact
            needsServer
            kind="second"
            icon={FileUp}
            title={t("bookings.manifest.import")}
            onPress={() => open(ROUTES.ManifestImport)}
            style={styles.half}
          />
        </View>
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={query}
        items={travellers}
        gap={8}
        header={header}
        empty={
          <EmptyNote
            icon={Users}
            title={t("bookings.manifest.none")}
            text={isOpen && t("bookings.manifest.noneText")}
          />
        }
        renderItem={({ item }) => (
          <TravellerRow
            traveller={item}
            onPress={() => open(ROUTES.TravellerForm, { travellerId: item.id })}
          />
        )}
      />
      <FullPrompt booking={booking} step={promptStep} setStep={setPromptStep} showPane={showPane} />
    </>
  );
};

export default ManifestPane;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10, paddingBottom: 4 },
  half: { flexGrow: 1 },
});
