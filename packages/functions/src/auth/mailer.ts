import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpSettings {
  url: string;
  from: string;
}

const SMTP_TIMEOUT_MS = 10_000;

/** `getSettings` runs at each send, because function parameters have no value while the module loads. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail(mail) {
      const { url, from } = getSettings();
      const transport = createTransport({ url, connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS });
      await transport.sendMail({ ...mail, from });
    },
  };
}
