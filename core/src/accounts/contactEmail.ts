import { z } from 'zod';

export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/** The limit of an SMTP path (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

/** Accepts full-width characters, surrounding spaces and either letter case. */
export const emailAddressSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(z.regexes.email, 'Expected an e-mail address, such as name@example.com');

/** Accepts full-width digits, and spaces or hyphens between them. */
export const emailCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `Expected ${EMAIL_CODE_LENGTH} digits`);
