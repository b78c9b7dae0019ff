import { useEffect, useEffectEvent } from "react";
import { onSocketEvent } from "@api/socket";

export default function useSocketEvent(event, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => onSocketEvent(event, (payload) => handle(payload)), [event]);
}
