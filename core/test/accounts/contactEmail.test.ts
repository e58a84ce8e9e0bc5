import { expect, test } from 'vitest';
import { emailAddressSchema, emailCodeSchema } from '../../src';

test.each([
  [' Mei.Lin@Example.COM.tw ', 'mei.lin@example.com.tw'],
  ['ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mei@example.com'],
  ['mei+stocks@example.com', 'mei+stocks@example.com'],
])('normalises the address %j', (input, expected) => {
  expect(emailAddressSchema.parse(input)).toBe(expected);
});

test.each([
  '',
  'mei@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'a\0@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j', (input) => {
  expect(emailAddressSchema.safeParse(input).success).toBe(false);
});

test.each(['01234567', ' 0123 4567 ', '0123-4567', '０１２３４５６７'])(
  'normalises the code %j',
  (input) => {
    expect(emailCodeSchema.parse(input)).toBe('01234567');
  },
);

test.each(['', '1234567', '123456789', '1234567a'])('refuses the code %j', (input) => {
  expect(emailCodeSchema.safeParse(input).success).toBe(false);
});
