import { useState } from "react";
import { useTranslation } from "react-i18next";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import TourCard from "@components/cards/TourCard";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import PagedList from "@components/PagedList";
import PillButton from "@components/PillButton";
import SegmentBar from "@components/SegmentBar";
import { SEGMENTS } from "@core/bookingStatuses";
import { useBookingList } from "@hooks/useBookings";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";

const BookingList = ({ navigation }) => {
  const { t } = useTranslation();
  const { isOps } = useViewer();
  const [segment, setSegment] = useState("upcoming");
  // All three load at once, so that each opens without a wait and can be read offline.
  const lists = {
    upcoming: useBookingList("upcoming"),
    live: useBookingList("live"),
    past: useBookingList("past"),
  };

  const options = SEGMENTS.map((value) => ({ value, label: t(`bookings.segment.${value}`) }));

  const empty = (
    <EmptyNote
      icon={CalendarCheck}
      title={t(`bookings.none.${segment}`)}
      text={t(`bookings.noneText.${segment}`)}
    >
      {segment === "upcoming" && !isOps && (
        <PillButton
          title={t("common.browsePackages")}
          onPress={() => navigation.navigate(ROUTES.PackageList)}
        />
      )}
    </EmptyNote>
  );

  return (
    <PageFrame
      title={t("common.tab.BookingList")}
      scroll={false}
      pinned={<SegmentBar options={options} value={segment} onChange={setSegment} />}
    >
      <PagedList
        key={segment}
        query={lists[segment]}
        empty={empty}
        renderItem={({ item }) => (
          <TourCard
            item={item}
            onPress={() => navigation.navigate(ROUTES.BookingView, { bookingId: item.id })}
          />
        )}
      />
    </PageFrame>
  );
};

export default BookingList;
