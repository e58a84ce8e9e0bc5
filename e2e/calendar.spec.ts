import type { Page } from '@playwright/test';
import type { CalendarEvent, CalendarMonth } from '@sanwen/core';
import { seedStorage } from './support/device';
import { expect, test } from './support/fixtures';
import { createWatchlistClient } from './support/watchlist';

let conference: Extract<CalendarEvent, { type: 'conference' }>;
let settlement: CalendarEvent;

test.beforeEach(async ({ request, apiUrl }) => {
  const { events } = (await (await request.get(`${apiUrl}/calendar`)).json()) as CalendarMonth;
  settlement = events.find((event) => event.type === 'futures_settlement')!;
  conference = events
    .filter((event) => event.type === 'conference')
    .find((event) => event.date >= settlement.date && event.time !== null)!;
});

async function addConference(page: Page, calendarAccess: string) {
  await seedStorage(page.context(), 'calendarAccess', calendarAccess);
  await page.goto(`/calendar?date=${conference.date}`);
  await page.getByTestId('event-conference').filter({ hasText: conference.code }).first().click();
  await page.getByRole('button', { name: 'Add to calendar' }).click();
}

function readDeviceEvents(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('calendarEvents') ?? '[]'));
}

test('Acceptance check 9: denied calendar permission shows a toast', async ({ page }) => {
  await addConference(page, 'denied');

  await expect(page.getByTestId('toast')).toContainText('Calendar permission was denied');
  await expect(page.getByTestId(`day-${conference.date}`)).toBeChecked();
  expect(await readDeviceEvents(page)).toEqual([]);
});

test('a phone without a writable calendar shows a toast', async ({ page }) => {
  await addConference(page, 'no_writable_calendar');

  await expect(page.getByTestId('toast')).toContainText('no calendar that accepts events');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a conference is added at its Taipei time', async ({ page }) => {
    await addConference(page, 'granted');

    await expect(page.getByTestId('toast')).toContainText('Added to your calendar');
    const startsAt = new Date(`${conference.date}T${conference.time}+08:00`).toISOString();
    expect(await readDeviceEvents(page)).toMatchObject([{ schedule: { startsAt } }]);
  });

  test('the settlement stays on its Taipei date', async ({ page }) => {
    await page.goto('/calendar');

    await page.getByTestId(`day-${settlement.date}`).click();

    await expect(page.getByTestId('event-futures_settlement')).toHaveText(
      'TAIEX futures settlement',
    );
  });
});

test('a kind filter hides the other kinds', async ({ page }) => {
  await page.goto(`/calendar?date=${conference.date}`);
  await expect(page.getByTestId('event-conference').first()).toBeVisible();

  await page.getByRole('tab', { name: 'Holidays' }).click();

  await expect(page.getByTestId('event-conference')).toHaveCount(0);
});

test("the watchlist filter keeps only the user's stocks", async ({
  page,
  signIn,
  request,
  apiUrl,
}) => {
  await createWatchlistClient(request, apiUrl, await signIn()).addStocks([conference.code]);
  await page.goto(`/calendar?date=${conference.date}`);

  await page.getByRole('switch', { name: 'Watchlist only' }).click();

  const rows = page.getByTestId(/^event-(conference|ex_dividend)$/);
  await expect(rows.first()).toContainText(conference.code);
  await expect(rows.filter({ hasNotText: conference.code })).toHaveCount(0);
});

test('a day of 79 conferences scrolls to its last one', async ({ page, apiUrl }) => {
  const events = Array.from({ length: 79 }, (_, index) => ({
    ...conference,
    id: `conference:${index}`,
    code: String(5001 + index),
  }));
  await page.route(`${apiUrl}/calendar`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), events } });
  });
  await page.goto(`/calendar?date=${conference.date}`);

  await page.getByTestId('event-conference').filter({ hasText: '5079' }).click();

  await expect(page.getByRole('button', { name: 'Open 5079' })).toBeVisible();
});

test('the next month shows its own settlement', async ({ page }) => {
  await page.goto('/calendar');

  await page.getByRole('button', { name: 'Next month' }).click();

  await expect(page.getByTestId(`day-${settlement.date}`)).toHaveCount(0);
  await expect(page.getByRole('radio', { name: /Futures settlement/ })).toHaveCount(1);
});
