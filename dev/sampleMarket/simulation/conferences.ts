import { addDays, type Conference } from '@sanwen/core';
import { BILLION } from '../profiles/profile';
import { createRandom } from '../random';
import type { Timeline } from './timeline';

const START_TIMES = ['09:00', '10:00', '13:30', '14:00', '14:00', '14:30', '15:00', '16:00'];
const MIN_QUARTERLY_MARKET_CAP = 30 * BILLION;
const PAST_DAY_COUNT = 240;
const ANNOUNCEMENT_LEAD_DAYS = 35;
const COMING_CONFERENCE_LEAD_DAYS = 3;

/** Large companies hold a conference every quarter, and others every year. */
export function listConferences({ model, profile }: Timeline): Conference[] {
  const { code, business, market, marketCap, halt, hasComingEvents, listedDate = '' } = profile;
  if (!business || halt || market === 'emerging') return [];
  const random = createRandom(code, 'conferences');
  const intervalDays = marketCap >= MIN_QUARTERLY_MARKET_CAP ? 91 : 364;
  // Whole weeks from a trading day, so that weekends do not pile up on Mondays.
  const anchorDate = hasComingEvents
    ? addDays(model.endDate, COMING_CONFERENCE_LEAD_DAYS)
    : addDays(random.drawItem(model.days.slice(-250)).date, 364);

  const firstDate = addDays(model.endDate, -PAST_DAY_COUNT);
  const lastDate = addDays(model.endDate, ANNOUNCEMENT_LEAD_DAYS);
  const conferences: Conference[] = [];
  for (let planned = anchorDate; planned >= firstDate; planned = addDays(planned, -intervalDays)) {
    if (planned > lastDate || planned < listedDate) continue;
    const date = model.findTradingDate(planned);
    const endDate = random.drawBoolean(0.06) ? model.findTradingDate(addDays(date, 1)) : date;
    conferences.push({ code, date, endDate, time: random.drawItem(START_TIMES) });
  }
  return conferences;
}
