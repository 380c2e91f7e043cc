import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { escape as escapeHtml } from "es-toolkit";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST } from "./addresses";
import { getPort } from "./environment";
import { type StopService, startHttpServer } from "./network";

export interface InboxMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

function renderInbox(mails: readonly InboxMail[]): string {
  const items = mails.map(
    ({ to, subject, html }, index) => `<details ${index === 0 ? "open" : ""}>
      <summary><b>${escapeHtml(subject)}</b> · ${escapeHtml(to)}</summary>
      <iframe sandbox srcdoc="${escapeHtml(html)}" style="width:100%;height:400px;border:0"></iframe>
    </details>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Turncard inbox</title>
    <body style="max-width:640px;margin:32px auto;font:16px/2 system-ui"><h1>Inbox</h1>
    ${items.join("") || "<p>No mail yet. Request a code in the app, then reload.</p>"}</body>`;
}

/** Starts an SMTP server that keeps mail in memory, newest first, and serves it as a page and at `/mails.json`. */
export async function startInbox(): Promise<StopService> {
  const mails: InboxMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      const { to, subject = "", text = "", html = "" } = await PostalMime.parse(await buffer(stream));
      mails.unshift({ to: to?.[0]?.address ?? "", subject, text, html });
      callback();
    },
  });
  await once(smtpServer.listen(getPort("smtp"), LOOPBACK_HOST), "listening");

  const stopHttpServer = await startHttpServer(getPort("inbox"), (request, response) => {
    const isJson = request.url === "/mails.json";
    response.setHeader("Content-Type", isJson ? "application/json" : "text/html");
    response.end(isJson ? JSON.stringify(mails) : renderInbox(mails));
  });

  return async () => {
    await stopHttpServer();
    await new Promise<void>((resolve) => smtpServer.close(resolve));
  };
}
