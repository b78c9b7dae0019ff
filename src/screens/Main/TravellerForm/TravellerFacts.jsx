import { useState } from "react";
import { useTranslation } from "react-i18next";
import TravellerRow from "@components/cards/TravellerRow";
import PageFrame from "@components/frames/PageFrame";
import Notice from "@components/Notice";
import HiddenPassport from "./HiddenPassport";

/** A traveller of a tour that is over or cancelled. */
const TravellerFacts = ({ booking, traveller }) => {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(null);

  return (
    <PageFrame title={t("bookings.traveller.title")} subtitle={booking.title}>
      <TravellerRow traveller={{ ...traveller, passportNo: revealed ?? traveller.passportNo }} />
      {traveller.passportNo && !revealed ? (
        <HiddenPassport traveller={traveller} onReveal={setRevealed} />
      ) : null}
      <Notice kind="quiet" text={t("bookings.traveller.closed")} />
    </PageFrame>
  );
};

export default TravellerFacts;
