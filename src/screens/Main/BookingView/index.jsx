import { useTranslation } from "react-i18next";
import PageFrame from "@components/frames/PageFrame";
import QueryView from "@components/QueryView";
import SegmentBar from "@components/SegmentBar";
import { useBooking } from "@hooks/useBookings";
import { useUnreadInBooking } from "@hooks/useThreads";
import ChatPane from "./ChatPane";
import DocumentsPane from "./DocumentsPane";
import LivePane from "./LivePane";
import ManifestPane from "./ManifestPane";
import OverviewPane from "./OverviewPane";

const PANES = {
  overview: OverviewPane,
  manifest: ManifestPane,
  documents: DocumentsPane,
  chat: ChatPane,
  ops: LivePane,
};

const SCROLLS_ITSELF = ["manifest", "chat"];

const BookingView = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { bookingId, pane = "overview" } = route.params;
  const query = useBooking(bookingId);
  const booking = query.error?.status === 404 ? undefined : query.data;
  const Pane = PANES[pane];
  const unread = useUnreadInBooking(bookingId);

  const showPane = (chosen) => navigation.setParams({ pane: chosen });
  const options = Object.keys(PANES).map((value) => ({
    value,
    label: t(`bookings.pane.${value}`),
    count: value === "chat" ? unread : undefined,
  }));

  return (
    <PageFrame
      title={booking?.title ?? t("bookings.booking")}
      subtitle={booking && `${booking.reference} · ${booking.leadName}`}
      pinned={booking && <SegmentBar options={options} value={pane} onChange={showPane} />}
      scroll={!booking || !SCROLLS_ITSELF.includes(pane)}
      scrollKey={pane}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() => <Pane key={bookingId} booking={booking} showPane={showPane} />}
      </QueryView>
    </PageFrame>
  );
};

export default BookingView;
