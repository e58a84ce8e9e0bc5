import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';
import type { Mail } from '../../../src/mail/mailer';

export const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };

/** Starts an SMTP server on loopback that keeps what it receives. */
export async function startSmtpInbox() {
  const unreadMail: Mail[] = [];
  /** Maps a recipient to the SMTP status with which it is refused. */
  const rejections = new Map<string, number>();

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const responseCode = rejections.get(address);
      if (!responseCode) return callback();
      callback(Object.assign(new Error(`<${address}> is unavailable`), { responseCode }));
    },
    async onData(stream, { envelope }, callback) {
      const { subject = '', text = '' } = await simpleParser(stream);
      unreadMail.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Waits for the oldest unread mail to `address`, and marks it read. */
  async function readMail(address: string) {
    const mail = await vi.waitUntil(
      () => unreadMail.find(({ to }) => to === address),
      WAIT_OPTIONS,
    );
    unreadMail.splice(unreadMail.indexOf(mail), 1);
    return mail;
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    unreadMail,
    rejections,
    readMail,
    readCode: async (address: string) => /\d{8}/.exec((await readMail(address)).text)![0],
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
