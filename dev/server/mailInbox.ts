import type { Mail, Mailer } from '@sanwen/backend/mail/mailer';
import type { Router } from 'express';

/** Returns a mailer that keeps mail in memory, and lists it newest first at GET /dev/mail. */
export function createMailInbox(devRouter: Router): Mailer {
  const inbox: Mail[] = [];
  devRouter.get('/mail', (_request, response) => {
    response.json(inbox);
  });
  return {
    async sendMail(mail) {
      inbox.unshift(mail);
    },
  };
}
