import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. While `refusing` is set, it turns every connection away. */
export async function startMailbox(t) {
  const mailbox = { mails: [], refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onConnect: (_, accept) => accept(mailbox.refusing ? new Error("Closed") : null),
    async onData(stream, session, done) {
      const raw = (await text(stream)).replaceAll("=\r\n", "");
      mailbox.mails.push({ to: session.envelope.rcptTo.map(({ address }) => address).join(), raw });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => new Promise((resolve) => server.close(resolve)));
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    lastCode: () => mailbox.mails.at(-1).raw.match(/code is (\d{6})/)[1],
  });
}
