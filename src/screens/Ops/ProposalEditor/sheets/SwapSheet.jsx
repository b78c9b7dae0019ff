import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import colors from "@assets/colors";
import AppText from "@components/AppText";
import Glyph from "@components/Glyph";
import MenuRow from "@components/MenuRow";
import QueryView from "@components/QueryView";
import Sheet from "@components/Sheet";
import Skeleton from "@components/Skeleton";
import { useDraftEdit, useSwapChoices } from "@hooks/useReviewDesk";
import { formatDifference } from "@utils/requestText";

const Outcome = ({ choice: { current, priceChange }, busy }) => {
  const { t } = useTranslation();
  if (busy) return <ActivityIndicator color={colors.ink} />;
  if (current) return <Glyph icon={Check} />;
  if (priceChange === undefined) return null;
  const text = priceChange === null ? t("proposal.onRequest") : formatDifference(priceChange);
  return <AppText variant="strong">{text}</AppText>;
};

/** The catalogue's choices for an `activity`, or without one for the day's hotel, with prices. */
const SwapSheet = ({ sheet, proposal, title, day, activity }) => {
  const { t } = useTranslation();
  // A slot means something only in the draft that it was picked from.
  const [opened] = useState(proposal);
  const target = { day, slot: activity?.slot };
  const choices = useSwapChoices(opened, target);
  const change = useDraftEdit(opened);

  const choose = ({ name, current }) => {
    if (current) return sheet.onClose();
    change.run(
      { type: activity ? "swapActivity" : "swapHotel", ...target, name },
      { onSuccess: sheet.onClose, onError: ({ status }) => status === 409 && sheet.onClose() },
    );
  };

  const renderChoice = (choice) => (
    <MenuRow
      key={choice.name}
      title={choice.name ?? t(activity.kind === "meal" ? "desk.ownAccount" : "desk.freeTime")}
      detail={[choice.detail, choice.fits === false && t("desk.poorFit")]
        .filter(Boolean)
        .join("\n")}
      role="radio"
      aria-checked={Boolean(choice.current)}
      chevron={false}
      trailing={<Outcome choice={choice} busy={change.busy && change.input.name === choice.name} />}
      onPress={() => choose(choice)}
    />
  );

  return (
    <Sheet {...sheet} title={title} gap={8}>
      <AppText tone="slate">{t(activity ? "desk.swapText" : "desk.swapHotelText")}</AppText>
      <QueryView query={choices} skeleton={<Skeleton rows={4} height={56} />}>
        {({ items }) => items.map(renderChoice)}
      </QueryView>
      {activity && activity.kind !== "free" && renderChoice({ name: null })}
    </Sheet>
  );
};

export default SwapSheet;
