import { describe, expect, it } from 'vitest';
import { buildCalendarPreview, type CalendarEvent } from '../../src';
import { createTestStock } from './testStock';

function createConference(code: string, date: string, endDate = date): CalendarEvent {
  return {
    id: code,
    type: 'conference',
    code,
    date,
    endDate,
    title: code,
    titleEn: null,
    time: null,
  };
}

describe('calendar preview', () => {
  const settlement: CalendarEvent = {
    id: 'settlement',
    type: 'futures_settlement',
    code: null,
    date: '2026-08-19',
    endDate: '2026-08-19',
    title: '台指期結算日',
    titleEn: null,
    postponedFrom: null,
  };
  const events = [
    createConference('2454', '2026-08-13', '2026-08-17'),
    createConference('1101', '2026-08-17'),
    createConference('2317', '2026-08-18'),
    settlement,
    createConference('2330', '2026-08-20'),
  ];
  const stocks = Object.entries({ 1101: 1, 2317: 5, 2454: 7, 2330: 9 }).map(([code, marketCap]) =>
    createTestStock(code, { marketCap }),
  );
  const preview = buildCalendarPreview('2026-08-14', events, stocks);

  it('counts the events on each of the next seven days', () => {
    expect(preview.days.map((day) => day.eventCount)).toEqual([1, 1, 2, 1, 1, 1, 0]);
  });

  it("highlights upcoming market-wide events and the largest companies', in date order", () => {
    expect(preview.highlights.map((event) => event.id)).toEqual(['2317', 'settlement', '2330']);
  });
});
