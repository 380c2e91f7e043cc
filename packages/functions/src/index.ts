import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";
import { createProductionAlertServices, pushRelayUrl } from "./alerts/alertServices";
import { createSmtpMailer } from "./auth/mailer";
import { createProductionCardServices } from "./cards/cardServices";
import { createFunctions } from "./createFunctions";
import { createProductionWebServices } from "./web/webServices";

const smtpUrl = defineSecret("SMTP_URL");
const mailSender = defineString("MAIL_FROM", { description: "The From address of sign-in mail" });

initializeApp();
setGlobalOptions({ secrets: [smtpUrl, pushRelayUrl] });

export const { api, requestCode, verifyCode, readCard, media, web, onScoreWritten, onSettingsWritten } =
  createFunctions({
    mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailSender.value() })),
    ...createProductionAlertServices(),
    ...createProductionCardServices(__dirname),
    ...createProductionWebServices(__dirname),
  });
