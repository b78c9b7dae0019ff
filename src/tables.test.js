import KEYS from "@api/queryKeys";
import EVENT_ROOTS from "@api/eventRoots";
import PATHS from "@api/paths";
import { EVENTS } from "@core/events";
import * as screens from "@screens/index";
import { findInSource } from "./testing/sourceFiles";
import ROUTES from "@navigation/routeNames";
import { OPS_APP, PARTNER_APP } from "@navigation/stacks/audiences";

test.each([
  ["ROUTES", ROUTES],
  ["KEYS", KEYS],
  ["PATHS", PATHS],
  ["EVENTS", EVENTS],
])("every entry of %s that the app names exists", (name, table) => {
  const named = findInSource(new RegExp(`\\b${name}\\.(\\w+)`, "g"));
  expect(named).not.toEqual([]);
  expect(named.filter(({ word }) => !(word in table))).toEqual([]);
});

test("every route has a screen, and every signed-in one an audience", () => {
  const { Tabs, InviteSignIn, CodeEntry, RequestAccess, ...signedIn } = ROUTES;
  const offered = [PARTNER_APP, OPS_APP].flatMap(({ tabs, pushed }) => [
    ...Object.keys(tabs),
    ...pushed,
  ]);
  expect(new Set(offered)).toEqual(new Set(Object.values(signedIn)));
  expect(new Set([Tabs, ...Object.keys(screens)])).toEqual(new Set(Object.values(ROUTES)));
});

test("every event from the server refreshes something", () => {
  const { messageSend, ...fromServer } = EVENTS;
  expect(new Set(Object.keys(EVENT_ROOTS))).toEqual(new Set(Object.values(fromServer)));
});
