import { useEffect, useRef, useState } from "react";
import { messageBodyField } from "@core/schemas/messages";
import { adoptMessage } from "@api/messageCache";
import { postMessage } from "@api/services/threads";
import { translateMessage } from "@locales/setup";
import { uniqueKey } from "@utils/uniqueKey";
import useAction from "./useAction";
import useDraft from "./useDraft";

const BLANK = { text: "" };

/**
 * A thread's draft, which is kept until the server has it. The draft holds its own `clientId`, so
 * sending it again after a lost answer, even after a restart, cannot post it twice.
 */
export default function useComposer(threadId, { rfqId, onSent }) {
  const [draft, setDraft] = useDraft(`thread:${threadId}${rfqId ? `:${rfqId}` : ""}`, BLANK);
  const [problem, setProblem] = useState(null);
  const sending = useAction(postMessage, { onSuccess: adoptMessage });
  const latest = useRef(draft);

  useEffect(() => {
    latest.current = draft;
  }, [draft]);

  const write = (text) => {
    setProblem(null);
    setDraft(text ? { text, clientId: uniqueKey() } : null);
  };

  const send = ({ text, clientId }, toManager) => {
    const checked = messageBodyField.safeParse(text);
    if (!checked.success) return setProblem(translateMessage(checked.error.issues[0].message));
    setProblem(null);
    const onSuccess = () => {
      // What was typed while the message was on its way stays.
      if (latest.current.text.startsWith(text)) write(latest.current.text.slice(text.length));
      onSent();
    };
    const onError = (error) => {
      setProblem(translateMessage(error.message));
      return true;
    };
    return sending.run(
      { threadId, rfqId, body: text, toManager, clientId },
      { onSuccess, onError },
    );
  };

  return {
    text: draft.text,
    problem,
    busy: sending.busy,
    write,
    sendDraft: (toManager) => send(draft, toManager),
    sendText: (text) => send({ text, clientId: uniqueKey() }),
  };
}
