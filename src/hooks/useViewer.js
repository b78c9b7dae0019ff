import { useContext } from "react";
import ViewerContext from "@context/ViewerContext";

/** The signed-in user, with their partner and the operator, plus `isOps` and `isAdmin`. */
const useViewer = () => useContext(ViewerContext);

export default useViewer;
