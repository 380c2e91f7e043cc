import { LIGHT_COLORS } from "@turncard/lib/design/tokens";
import { LIMITS } from "@turncard/lib/limits";
import type { Mail } from "./mailer";

/** Builds the sign-in mail. It contains no text from the request, because anyone can request it for any address. */
export function buildCodeMail(email: string, code: string): Mail {
  const { background, surface, header, onHeader, text, muted, brand, brandTint } = LIGHT_COLORS;
  const instruction = `Enter this code in Turncard to sign in. It works once, for ${LIMITS.signInCodeMinutes} minutes.`;
  const footnote = "Didn't ask for it? You can ignore this email.";
  return {
    to: email,
    subject: `${code} is your Turncard code`,
    text: `Your Turncard code is ${code}\n\n${instruction}\n\n${footnote}\n`,
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Your Turncard code</title></head>
<body style="margin:0;padding:24px 16px;background:${background};font-family:Helvetica,Arial,sans-serif;color:${text}">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0"
    style="width:100%;max-width:440px;background:${surface};border-radius:14px;overflow:hidden">
    <tr><td style="padding:24px;background:${header};color:${onHeader};font:600 28px Georgia,serif">Turncard</td></tr>
    <tr><td style="padding:24px">
      <p style="margin:0 0 8px;font:600 21px Georgia,serif">You're on the tee.</p>
      <p style="margin:0 0 24px;font-size:16px;line-height:24px">${instruction}</p>
      <p style="margin:0 0 24px;padding:16px;border-radius:14px;background:${brandTint};color:${brand};
        font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;font-size:14px;color:${muted}">${footnote}</p>
    </td></tr>
  </table>
</body>
</html>`,
  };
}
