import { useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import PillButton from "@components/PillButton";
import StickyBar from "@components/StickyBar";
import { formatAmount } from "@core/money";
import ROUTES from "@navigation/routeNames";
import AcceptSheet from "./AcceptSheet";

/** The total, and the one next step that this version allows. */
const DecisionBar = ({ request, proposal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The sheet keeps the version that was tapped, so a newer one can never be accepted unseen.
  const [chosen, setChosen] = useState(null);
  const { rfqId } = proposal;

  const goTo = (title, screen, params) => (
    <PillButton kind="second" title={title} onPress={() => navigation.navigate(screen, params)} />
  );

  function nextStep() {
    const { version, bookingId, stage } = request;
    if (proposal.version < version) {
      return goTo(t("proposal.openNewest"), ROUTES.ProposalView, { rfqId, version });
    }
    if (bookingId) return goTo(t("proposal.openBooking"), ROUTES.BookingView, { bookingId });
    if (stage !== "ready") return null;
    if (proposal.expired) return goTo(t("proposal.renew"), ROUTES.ChangeRequest, { rfqId });
    return (
      <PillButton title={t("proposal.accept")} needsServer onPress={() => setChosen(proposal)} />
    );
  }

  return (
    <>
      <StickyBar
        figure={formatAmount(proposal.totalNet)}
        caption={t("proposal.netFor", { count: proposal.pax })}
      >
        {nextStep()}
      </StickyBar>
      {chosen && (
        <AcceptSheet
          proposal={chosen}
          onDone={(booking) => {
            setChosen(null);
            if (booking) navigation.navigate(ROUTES.BookingView, { bookingId: booking.id });
          }}
        />
      )}
    </>
  );
};

export default DecisionBar;
