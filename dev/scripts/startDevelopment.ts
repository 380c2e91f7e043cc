// Usage: startDevelopment.ts [--phone]

import { getFullName } from "@turncard/lib/text/names";
import { buildPublicLink } from "@turncard/lib/web/publicPages";
import { LOOPBACK_HOST } from "../backend/addresses";
import { APP_PORT, getPort, getUrl } from "../backend/environment";
import { startMetro } from "../backend/expo";
import { isPortListening } from "../backend/network";
import { registerService, stopServicesOnSignal } from "../backend/shutdown";
import { startBackend } from "../backend/startBackend";
import { WEB_URL } from "../functions/webServices";
import { seedDevelopmentData } from "../seed/seedDevelopmentData";

const ALL_INTERFACES_HOST = "0.0.0.0";
const isPhone = process.argv.includes("--phone");

if (await isPortListening(getPort("functions"))) {
  console.error(`A backend is already running for port ${APP_PORT}. Stop it, or set TURNCARD_PORT to another port.`);
  process.exit(1);
}

stopServicesOnSignal();
registerService(await startBackend(isPhone ? ALL_INTERFACES_HOST : LOOPBACK_HOST));
const { outing, logins } = await seedDevelopmentData();
registerService(
  isPhone ? startMetro("dev/phone", ["--dev-client", "--lan"]) : startMetro("dev/preview", ["--localhost"]),
);

const appUrl = `http://localhost:${APP_PORT}`;
const loginLines = logins.map(({ user, role }) => {
  const shortcut = isPhone ? "" : `\n    ${appUrl}/?userId=${user.id}`;
  return `  ${getFullName(user)} <${user.email}>, ${role}${shortcut}`;
});
console.log(`
App         ${isPhone ? `open the development build and connect to this computer on port ${APP_PORT}` : appUrl}
Mail inbox  ${getUrl("inbox")}
Web board   ${buildPublicLink(WEB_URL, "board", outing.shareToken)}
TV          ${buildPublicLink(WEB_URL, "tv", outing.shareToken)}
Sample card dev/reader/sample-card.jpg, for Scan card
Join code   ${outing.code} (${outing.name})

Test logins. Sign-in codes arrive in the mail inbox.
${loginLines.join("\n")}

Press Ctrl-C to stop.
`);
