import i18next from "i18next";
import { announce } from "./announce";

/** When no email went, the inviter has to pass the word on, so the toast says so. */
export const announceInvitation = ({ emailed }, email) =>
  emailed
    ? announce(i18next.t("account.people.invited", { email }))
    : announce(i18next.t("account.people.invitedWithoutMail", { email }), "info");
