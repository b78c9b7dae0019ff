import { useQuery } from "@tanstack/react-query";
import KEYS from "@api/queryKeys";
import { askForAccess, fetchWelcome, logIn, logOut } from "@api/services/accounts";
import { endSession, startSession } from "@api/session";
import useAction from "./useAction";

/** The operator's name and, in the demo, its accounts. */
export const useWelcome = () => useQuery({ queryKey: [KEYS.welcome], queryFn: fetchWelcome });

async function signIn(credentials) {
  const answer = await logIn(credentials);
  if (answer.token) await startSession(answer.token);
  return answer;
}

/** Answers `{ delivery }` when a code is needed first. Otherwise the session has begun. */
export const useSignIn = () => useAction(signIn);

// The phone is wiped even when the server cannot be told; the token then runs out by itself.
const signOut = () => logOut().then(leave, leave);
const leave = () => endSession();

export const useSignOut = () => useAction(signOut);

export const useAccessRequest = () => useAction(askForAccess);
