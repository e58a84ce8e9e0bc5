import { expect, type Page } from '@playwright/test';
import { getButton } from './signInPage';

export function generateEmail() {
  return `${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the API as the user who is signed in on `page`. */
export async function callApi(page: Page, method: string, url: string, data?: object) {
  const token = await page.evaluate(() => localStorage.getItem('keychain'));
  const headers = { Authorization: `Bearer ${token}` };
  return page.request.fetch(url, { method, data, headers, failOnStatusCode: true });
}

export async function getAccountId(page: Page, apiUrl: string): Promise<string> {
  return (await (await callApi(page, 'GET', `${apiUrl}/me`)).json()).id;
}

/** Waits for a mail to `email` whose subject contains `subjectText`, and returns its code. */
export async function readMailedCode(
  page: Page,
  apiUrl: string,
  email: string,
  subjectText: string,
) {
  async function findCode() {
    const response = await page.request.get(`${apiUrl}/dev/mail`);
    const inbox: { to: string; subject: string; text: string }[] = await response.json();
    const mail = inbox.find(({ to, subject }) => to === email && subject.includes(subjectText));
    return mail?.text.match(/\d{8}/)?.[0];
  }
  await expect.poll(findCode).toBeDefined();
  return (await findCode())!;
}

export async function signOut(page: Page) {
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Signed out', { exact: true })).toBeVisible();
}
