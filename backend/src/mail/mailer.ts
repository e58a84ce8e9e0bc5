import nodemailer from 'nodemailer';

/** Below the app's 10 s request timeout, so that the user learns why no mail was sent. */
const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Replaces nodemailer's error, whose message quotes the recipient and so must not be logged. */
export class MailDeliveryError extends Error {
  override name = 'MailDeliveryError';
  readonly isRecipientRejected: boolean;

  constructor({ code, command, responseCode = 0 }: SmtpFailure) {
    super(`SMTP delivery failed: code=${code}, command=${command}, responseCode=${responseCode}`);
    this.isRecipientRejected = command === 'RCPT TO' && responseCode >= 500;
  }
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      try {
        // The object form keeps nodemailer from parsing `to` as an address list.
        await transport.sendMail({
          from: senderAddress,
          to: { name: '', address: to },
          subject,
          text,
        });
      } catch (error) {
        throw new MailDeliveryError(error as SmtpFailure);
      }
    },
  };
}
