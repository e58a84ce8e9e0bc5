import type { CalendarEvent } from '@sanwen/core';
import { describe, expect, it } from 'vitest';
import {
  countDayEvents,
  filterEvents,
  findNearbyEventDate,
  getDefaultDate,
  listDaySections,
  listMonthWeeks,
} from '@/features/calendar/calendarModel';
import { getEventSchedule } from '@/features/calendar/eventSchedule';

const BASE_EVENT = { date: '2026-03-18', endDate: '2026-03-18', title: '測試', titleEn: null };
const SETTLEMENT: CalendarEvent = {
  ...BASE_EVENT,
  id: 'settlement',
  type: 'futures_settlement',
  code: null,
  postponedFrom: null,
};
const CONFERENCE: CalendarEvent = {
  ...BASE_EVENT,
  id: 'conference',
  type: 'conference',
  code: '2330',
  time: '00:30',
};
const MULTI_DAY_CONFERENCE: CalendarEvent = {
  ...CONFERENCE,
  id: 'multi-day',
  code: '2454',
  date: '2026-03-16',
  endDate: '2026-03-20',
};
const EVENTS = [MULTI_DAY_CONFERENCE, SETTLEMENT, CONFERENCE];

describe('listMonthWeeks', () => {
  it.each([
    ['2026-02', 4],
    ['2026-03', 5],
    ['2026-08', 6],
  ])('gives %s %i weeks', (month, expectedCount) => {
    expect(listMonthWeeks(month)).toHaveLength(expectedCount);
  });

  it('starts weeks on Sunday and pads them with null', () => {
    expect(listMonthWeeks('2028-02').at(-1)).toEqual([
      '2028-02-27',
      '2028-02-28',
      '2028-02-29',
      null,
      null,
      null,
      null,
    ]);
  });
});

describe('filterEvents', () => {
  it('keeps one type', () => {
    expect(filterEvents(EVENTS, 'futures_settlement')).toEqual([SETTLEMENT]);
  });

  it('keeps market-wide events beside the watched stocks', () => {
    expect(filterEvents(EVENTS, 'all', ['2330'])).toEqual([SETTLEMENT, CONFERENCE]);
  });
});

describe('a conference of several days', () => {
  it('counts on each of its days', () => {
    expect([...countDayEvents(EVENTS, '2026-03-18')]).toEqual([
      ['futures_settlement', 1],
      ['conference', 2],
    ]);
  });

  it("is listed apart from a later day's own conferences", () => {
    expect(listDaySections(EVENTS, '2026-03-18')).toEqual([
      { key: 'market', data: [SETTLEMENT] },
      { key: 'conferences', data: [CONFERENCE] },
      { key: 'continuing', data: [MULTI_DAY_CONFERENCE] },
    ]);
  });
});

describe('date selection', () => {
  it('takes the first preferred date that lies in the month', () => {
    expect(getDefaultDate('2026-03', EVENTS, ['2026-04-01', '2026-03-31'])).toBe('2026-03-31');
  });

  it('otherwise takes the first day with an event', () => {
    expect(getDefaultDate('2026-03', EVENTS, ['2026-08-21'])).toBe('2026-03-16');
  });

  it('suggests an earlier day when no event follows', () => {
    expect(findNearbyEventDate(EVENTS, '2026-03-25')).toBe('2026-03-20');
  });
});

describe('getEventSchedule', () => {
  it('gives a conference one hour from its Taipei time', () => {
    expect(getEventSchedule(CONFERENCE)).toEqual({
      isAllDay: false,
      startsAt: new Date('2026-03-17T16:30Z'),
      endsAt: new Date('2026-03-17T17:30Z'),
    });
  });

  it.each([SETTLEMENT, { ...CONFERENCE, time: null }])(
    'makes a $type without a time all-day',
    (event) => {
      expect(getEventSchedule(event)).toEqual({ isAllDay: true, date: '2026-03-18' });
    },
  );
});
