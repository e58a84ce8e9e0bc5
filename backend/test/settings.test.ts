import { expect, test } from 'vitest';
import { parseSettings } from '../src/settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/sanwen',
  PUBLIC_URL: 'https://api.example.com/',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Sanwen <hello@example.com>',
};

test('names every missing variable at once', () => {
  expect(() => parseSettings({ SMTP_URL: '' })).toThrow(
    '  DATABASE_URL: Required\n  PUBLIC_URL: Required\n  SMTP_URL: Required\n  MAIL_FROM: Required',
  );
});

test('has no default admin secret', () => {
  expect(parseSettings(REQUIRED_SETTINGS).ADMIN_SECRET).toBeUndefined();
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseSettings(REQUIRED_SETTINGS).PUBLIC_URL).toBe('https://api.example.com');
});

test.each([
  ['ADMIN_SECRET', 'short'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['PORT', 'eighty'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});
