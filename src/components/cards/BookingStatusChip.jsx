import { useTranslation } from "react-i18next";
import StatusChip from "../StatusChip";

const KINDS = {
  pending_deposit: "warn",
  overdue: "bad",
  confirmed: "good",
  live: "info",
  completed: "quiet",
  cancelled: "quiet",
};

const BookingStatusChip = ({ booking }) => {
  const { t } = useTranslation();
  const state = booking.overdue ? "overdue" : booking.status;
  return <StatusChip kind={KINDS[state]} title={t(`bookings.status.${state}`)} />;
};

export default BookingStatusChip;
