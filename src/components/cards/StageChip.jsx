import { useTranslation } from "react-i18next";
import Hourglass from "lucide-react-native/icons/hourglass";
import StatusChip from "../StatusChip";

const KINDS = { ready: "good", accepted: "quiet", cancelled: "bad" };

const StageChip = ({ request: { stage, flagged } }) => {
  const { t } = useTranslation();
  if (flagged) return <StatusChip kind="warn" icon={Hourglass} title={t("requests.slow")} />;
  return <StatusChip kind={KINDS[stage]} title={t(`requests.chip.${stage}`)} />;
};

export default StageChip;
