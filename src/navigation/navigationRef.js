import { createNavigationContainerRef } from "@react-navigation/native";
import ROUTES from "./routeNames";

/** For moving from outside a screen, as when a notification is tapped. */
export const navigationRef = createNavigationContainerRef();

/** Closes the screens pushed over the tabs, and shows one tab. */
export const openTab = (screen, params) =>
  navigationRef.navigate(ROUTES.Tabs, { screen, params }, { pop: true });
