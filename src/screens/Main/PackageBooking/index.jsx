import { useTranslation } from "react-i18next";
import PageFrame from "@components/frames/PageFrame";
import QueryView from "@components/QueryView";
import { usePackage } from "@hooks/usePackages";
import BookingForm from "./BookingForm";

const PackageBooking = ({ route: { params } }) => {
  const { t } = useTranslation();
  const query = usePackage(params.packageId);

  if (query.data) return <BookingForm offered={query.data} firstPax={params.pax ?? null} />;

  return (
    <PageFrame title={t("packages.bookTitle")}>
      <QueryView query={query} />
    </PageFrame>
  );
};

export default PackageBooking;
