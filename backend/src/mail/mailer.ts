import nodemailer from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async sendMail({ to, subject, text }) {
      // The object form keeps nodemailer from parsing `to` as an address list.
      await transport.sendMail({
        from: senderAddress,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
