import { unavailable } from "./errors.js";

const TIMEOUT_MS = 8000;

async function openTransport(url) {
  const { createTransport } = await import("nodemailer");
  return createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
}

/** Plain-text mail through the operator's own server, or null when they have set none. */
export async function createMailer({ smtpUrl, mailFrom }, log) {
  if (!smtpUrl) return null;
  let transport;
  const { hostname, username } = new URL(smtpUrl);
  const login = decodeURIComponent(username);
  const fallbackAddress = login.includes("@") ? login : `no-reply@${hostname}`;

  return async ({ operator, to, subject, text }) => {
    const from = { name: operator.name, address: mailFrom ?? (operator.email || fallbackAddress) };
    try {
      transport ??= openTransport(smtpUrl);
      await (await transport).sendMail({ from, to, subject, text });
    } catch (error) {
      // The server's reply can quote the mail, so only its codes are logged.
      log.error({ code: error.code, responseCode: error.responseCode }, "Mail was not sent");
      throw unavailable("mail_unavailable", "The email could not be sent. Try again shortly.");
    }
  };
}
