import { createContext } from "react";

const ViewerContext = createContext(null);

export default ViewerContext;
