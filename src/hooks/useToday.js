import { dayInZone } from "@core/days";
import useNow from "./useNow";
import useViewer from "./useViewer";

/** Today at the destination, which may not be today on this phone. */
const useToday = () => dayInZone(useNow(), useViewer().operator.timeZone);

export default useToday;
