import { describe, expect, it } from 'vitest';
import {
  getMonthRange,
  listHolidayEvents,
  listSettlementEvents,
  type TradingCalendar,
} from '../../src';

const EMPTY_CALENDAR: TradingCalendar = { recordedDays: [], holidays: [] };

function getSettlement(month: string, calendar: Partial<TradingCalendar> = {}) {
  return listSettlementEvents({ ...EMPTY_CALENDAR, ...calendar }, getMonthRange(month))[0];
}

function listHolidays(month: string, calendar: Partial<TradingCalendar>) {
  return listHolidayEvents({ ...EMPTY_CALENDAR, ...calendar }, getMonthRange(month));
}

describe('futures settlement', () => {
  it.each([
    ['2026-04', '2026-04-15'],
    ['2026-03', '2026-03-18'],
    ['2026-10', '2026-10-21'],
  ])('is the third Wednesday of %s', (month, expectedDate) => {
    expect(getSettlement(month)).toMatchObject({ date: expectedDate, postponedFrom: null });
  });

  it('moves past a closure that only the record of trading days shows', () => {
    const settlement = getSettlement('2026-02', { recordedDays: ['2026-02-11', '2026-02-23'] });

    expect(settlement).toMatchObject({ date: '2026-02-23', postponedFrom: '2026-02-18' });
  });

  it('moves past scheduled holidays and the weekend after the record ends', () => {
    const holidays = ['18', '19', '20'].map((day) => ({ date: `2026-02-${day}`, name: '春節' }));

    expect(getSettlement('2026-02', { recordedDays: ['2026-01-30'], holidays })?.date).toBe(
      '2026-02-23',
    );
  });

  it('stays on the third Wednesday inside a long gap in the record', () => {
    const settlement = getSettlement('2026-03', { recordedDays: ['2026-03-02', '2026-03-31'] });

    expect(settlement?.date).toBe('2026-03-18');
  });

  it('is absent from a range that ends before it', () => {
    expect(listSettlementEvents(EMPTY_CALENDAR, { from: '2026-03-01', to: '2026-03-17' })).toEqual(
      [],
    );
  });
});

describe('market holidays', () => {
  it('include an unscheduled closure, but not the weekend after it', () => {
    const events = listHolidays('2026-07', { recordedDays: ['2026-07-09', '2026-07-13'] });

    expect(events).toMatchObject([{ date: '2026-07-10', title: '休市', titleEn: 'Market closed' }]);
  });

  it('carry the scheduled name in both languages', () => {
    const events = listHolidays('2026-09', { holidays: [{ date: '2026-09-25', name: '中秋節' }] });

    expect(events).toMatchObject([{ title: '中秋節', titleEn: 'Mid-Autumn Festival' }]);
  });

  it('exclude a scheduled holiday on which the record shows trading', () => {
    const holidays = [{ date: '2026-09-25', name: '中秋節' }];

    expect(listHolidays('2026-09', { recordedDays: ['2026-09-25'], holidays })).toEqual([]);
  });

  it('exclude the days of a long gap in the record', () => {
    expect(listHolidays('2026-03', { recordedDays: ['2026-03-02', '2026-03-31'] })).toEqual([]);
  });
});
