import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import PencilLine from "lucide-react-native/icons/pencil-line";
import AppText from "@components/AppText";
import CostingSheet from "@components/cards/CostingSheet";
import DayPlan from "@components/cards/DayPlan";
import PriceOptions from "@components/cards/PriceOptions";
import PricingTable from "@components/cards/PricingTable";
import VersionChanges from "@components/cards/VersionChanges";
import WishList, { listWishes } from "@components/cards/WishList";
import ChoiceField from "@components/ChoiceField";
import FigureTile from "@components/FigureTile";
import FoldPanel from "@components/FoldPanel";
import MenuRow from "@components/MenuRow";
import SegmentBar from "@components/SegmentBar";
import { formatDay } from "@core/days";
import { formatAmount } from "@core/money";
import { canMove } from "@core/requestStages";
import ROUTES from "@navigation/routeNames";
import ExportCard from "./ExportCard";
import StandingNotice from "./StandingNotice";
import TermsPane from "./TermsPane";

const PANES = ["days", "pricing", "costing", "terms"];

/** One approved version, as the request's screen and the proposal's own both show it. */
const ProposalBody = ({ request, proposal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pane, setPane] = useState(PANES[0]);
  const { rfqId, version, versions, costing, wishes, omitted } = proposal;
  const changeable = canMove("askForChanges", request.stage) && version === request.version;
  const hasOptions = costing.groupSizes.length + costing.hotelTiers.length > 0;
  const allWishes = listWishes(proposal);
  const wishCount = allWishes.length;
  const metCount = allWishes.filter(({ status }) => status === "met").length;

  const askForChanges = (change) => navigation.navigate(ROUTES.ChangeRequest, { rfqId, change });
  const openVersion = (chosen) =>
    navigation.navigate(ROUTES.ProposalView, { rfqId, version: chosen });

  return (
    <>
      <StandingNotice request={request} proposal={proposal} />
      <View style={styles.tiles}>
        <FigureTile label={t("proposal.netPerGuest")} value={formatAmount(costing.pricePerGuest)} />
        <FigureTile label={t("proposal.validUntil")} value={formatDay(proposal.validUntil)} />
      </View>
      <View style={styles.actions}>
        <ExportCard proposal={proposal} />
        {changeable && (
          <MenuRow
            icon={PencilLine}
            title={t("proposal.askForChanges")}
            onPress={() => askForChanges()}
          />
        )}
        <View>
          {wishCount > 0 && (
            <FoldPanel
              key={version}
              title={t("proposal.wishes")}
              detail={t("proposal.wishesMet", { met: metCount, count: wishCount })}
              startOpen={metCount < wishCount}
            >
              <WishList wishes={wishes} omitted={omitted} />
            </FoldPanel>
          )}
          {hasOptions && (
            <FoldPanel
              title={t("proposal.options")}
              detail={t(changeable ? "proposal.optionsToTake" : "proposal.optionsIndicative")}
            >
              <PriceOptions costing={costing} onChoose={changeable ? askForChanges : undefined} />
            </FoldPanel>
          )}
        </View>
      </View>
      {versions.length > 1 && (
        <ChoiceField
          label={t("proposal.versions")}
          value={version}
          onChange={openVersion}
          options={versions.map((value) => ({ value, label: t("proposal.version", { value }) }))}
        />
      )}
      <VersionChanges changes={proposal.changes} />
      <SegmentBar
        value={pane}
        onChange={setPane}
        options={PANES.map((value) => ({ value, label: t(`proposal.pane.${value}`) }))}
      />
      {pane === "days" && proposal.intro ? <AppText tone="slate">{proposal.intro}</AppText> : null}
      {pane === "days" && <DayPlan days={proposal.days} />}
      {pane === "pricing" && <PricingTable proposal={proposal} />}
      {pane === "costing" && <CostingSheet costing={costing} />}
      {pane === "terms" && <TermsPane proposal={proposal} />}
    </>
  );
};

export default ProposalBody;

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  actions: { gap: 8, marginTop: -8 },
});
