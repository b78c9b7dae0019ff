import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { queryClient } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import { chooseAlerts } from "@api/services/accounts";
import { askAlertPermission, readAlertPermission } from "@device/localAlerts";
import useAction from "./useAction";
import useViewer from "./useViewer";

const keepChoices = (alerts) =>
  queryClient.setQueryData([KEYS.viewer], (me) => me && { ...me, user: { ...me.user, alerts } });

/** `[on, turn]` for one kind of notification. A change shows at once, and springs back if refused. */
export function useAlertChoice(kind) {
  const { alerts } = useViewer();
  const choose = useAction(chooseAlerts, { onSuccess: keepChoices });
  return [choose.busy ? choose.input[kind] : alerts[kind], (on) => choose.run({ [kind]: on })];
}

/** What the phone allows, read again when the user comes back from its settings. */
export function useAlertPermission() {
  const [permission, setPermission] = useState(null);
  const [asked, setAsked] = useState(false);

  useEffect(() => {
    const read = () => readAlertPermission().then(setPermission);
    read();
    const foreground = AppState.addEventListener("change", read);
    return () => foreground.remove();
  }, []);

  const ask = async () => {
    setPermission(await askAlertPermission());
    setAsked(true);
  };

  return { permission, asked, ask };
}
