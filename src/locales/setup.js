import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./en/account.json";
import auth from "./en/auth.json";
import bookings from "./en/bookings.json";
import brief from "./en/brief.json";
import chat from "./en/chat.json";
import common from "./en/common.json";
import desk from "./en/desk.json";
import home from "./en/home.json";
import packages from "./en/packages.json";
import proposal from "./en/proposal.json";
import rates from "./en/rates.json";
import requests from "./en/requests.json";
import setup from "./en/setup.json";

export const english = {
  account,
  auth,
  bookings,
  brief,
  chat,
  common,
  desk,
  home,
  packages,
  proposal,
  rates,
  requests,
  setup,
};

i18next.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: english } },
  initAsync: false,
  // Text is drawn as text, never parsed as markup.
  interpolation: { escapeValue: false },
});

/**
 * For the sentences of schemas and of the server, which are their own keys. Another language adds
 * them under the "messages" namespace.
 */
export const translateMessage = (sentence) =>
  sentence &&
  i18next.t(sentence, {
    ns: "messages",
    keySeparator: false,
    nsSeparator: false,
    // A sentence may quote what a user typed.
    skipInterpolation: true,
  });
