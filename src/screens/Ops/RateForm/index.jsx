import PendingFrame from "@components/frames/PendingFrame";
import { useRateRow } from "@hooks/useRates";
import { tableLabel } from "@utils/rateText";
import RowEditor from "./RowEditor";

const RateForm = ({ route }) => {
  const { table, rowId, copy } = route.params;
  const query = useRateRow(rowId);

  if (rowId && !query.data) return <PendingFrame title={tableLabel(table)} query={query} />;

  return <RowEditor table={table} stored={query.data} copy={copy} />;
};

export default RateForm;
