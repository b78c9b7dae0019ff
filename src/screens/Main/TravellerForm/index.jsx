import { useState } from "react";
import { useTranslation } from "react-i18next";
import UserX from "lucide-react-native/icons/user-x";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import QueryView from "@components/QueryView";
import { isBookingOpen } from "@core/bookingStatuses";
import { useBooking } from "@hooks/useBookings";
import { useManifest } from "@hooks/useManifest";
import EditTraveller from "./EditTraveller";
import NewTraveller from "./NewTraveller";
import TravellerFacts from "./TravellerFacts";

const TravellerForm = ({ route }) => {
  const { t } = useTranslation();
  const { bookingId, travellerId } = route.params;
  const bookingQuery = useBooking(bookingId);
  const manifestQuery = useManifest(bookingId);
  const booking = bookingQuery.data;

  // The form outlives its traveller's removal, so that its sheet can close before the screen does.
  const [traveller, setTraveller] = useState();
  const listed = manifestQuery.data?.find(({ id }) => id === travellerId);
  if (listed && listed !== traveller) setTraveller(listed);

  if (booking && !travellerId) return <NewTraveller booking={booking} />;
  if (booking && traveller) {
    const Details = isBookingOpen(booking.status) ? EditTraveller : TravellerFacts;
    return <Details booking={booking} traveller={traveller} />;
  }

  return (
    <PageFrame title={t("bookings.traveller.title")}>
      <QueryView query={booking ? manifestQuery : bookingQuery}>
        {() => <EmptyNote icon={UserX} title={t("bookings.traveller.gone")} />}
      </QueryView>
    </PageFrame>
  );
};

export default TravellerForm;
