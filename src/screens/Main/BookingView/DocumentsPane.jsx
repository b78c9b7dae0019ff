import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Share from "lucide-react-native/icons/share";
import Ticket from "lucide-react-native/icons/ticket";
import Card from "@components/Card";
import ConfirmButton from "@components/ConfirmButton";
import EmptyNote from "@components/EmptyNote";
import IconDisc from "@components/IconDisc";
import IconLine from "@components/IconLine";
import PillButton from "@components/PillButton";
import RowWords from "@components/RowWords";
import { formatAmount } from "@core/money";
import { useRemoveDocument } from "@hooks/useBookings";
import useSavedDocument from "@hooks/useSavedDocument";
import useViewer from "@hooks/useViewer";
import { formatInstant } from "@utils/display";
import UploadDocument from "./UploadDocument";

const ICONS = { voucher: Ticket, invoice: ReceiptText };

const DocumentCard = ({ document }) => {
  const { t } = useTranslation();
  const { isOps } = useViewer();
  const { saved, busy, open, share } = useSavedDocument(document);
  const removal = useRemoveDocument(document.bookingId);
  const { id, kind, title, amount, issuedAt } = document;
  const facts = [
    t(`bookings.documents.kind.${kind}`),
    amount && formatAmount(amount),
    formatInstant(issuedAt),
  ];
  const named = (action) => ({
    compact: true,
    title: action,
    label: `${action} ${title}`,
    style: styles.button,
  });

  return (
    <Card flat style={styles.card}>
      <View style={styles.row}>
        <IconDisc icon={ICONS[kind]} size={44} fill="mist" />
        <RowWords variant="heading" title={title} detail={facts.filter(Boolean).join(" · ")} />
        {isOps && (
          <ConfirmButton
            button={{ ...named(t("bookings.remove")), kind: "link", style: null }}
            title={t("bookings.removeNamed", { name: title })}
            text={t("bookings.documents.removeText")}
            confirmTitle={t("bookings.remove")}
            danger
            action={removal}
            input={id}
          />
        )}
      </View>
      {saved && <IconLine icon={CircleCheck} tone="good" text={t("bookings.documents.saved")} />}
      <View style={[styles.row, styles.buttons]}>
        <PillButton
          {...named(t(saved ? "bookings.documents.open" : "bookings.documents.download"))}
          kind="second"
          icon={saved ? FileText : Download}
          needsServer={!saved}
          busy={busy}
          onPress={open}
        />
        <PillButton
          {...named(t("bookings.documents.share"))}
          kind="quiet"
          icon={Share}
          needsServer={!saved}
          onPress={share}
        />
      </View>
    </Card>
  );
};

const DocumentsPane = ({ booking }) => {
  const { t } = useTranslation();
  const { isOps } = useViewer();

  return (
    <>
      {isOps && <UploadDocument bookingId={booking.id} />}
      {booking.documents.map((document) => (
        <DocumentCard key={document.id} document={document} />
      ))}
      {booking.documents.length === 0 && (
        <EmptyNote
          icon={FileText}
          title={t("bookings.documents.none")}
          text={t(
            isOps ? "bookings.documents.noneOpsText" : "bookings.documents.noneText",
            booking,
          )}
        />
      )}
    </>
  );
};

export default DocumentsPane;

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  buttons: { flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 },
});
