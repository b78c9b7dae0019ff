import { useTranslation } from "react-i18next";
import PendingFrame from "@components/frames/PendingFrame";
import { usePackage } from "@hooks/usePackages";
import BookingForm from "./BookingForm";

const PackageBooking = ({ route: { params } }) => {
  const { t } = useTranslation();
  const query = usePackage(params.packageId);

  if (query.data) return <BookingForm offered={query.data} firstPax={params.pax ?? null} />;

  return <PendingFrame title={t("packages.bookTitle")} query={query} />;
};

export default PackageBooking;
