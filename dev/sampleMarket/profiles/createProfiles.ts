import { addDays } from '@sanwen/core';
import type { MarketModel } from '../marketModel';
import { clampValue, getItem } from '../numbers';
import { createRandom } from '../random';
import { drawCompany, drawSecurity, listMinorKinds } from './inventedProfiles';
import type { SecurityProfile } from './profile';
import { SAMPLE_CODES, SCENARIOS } from './scenarios';
import { listWellKnownFunds } from './wellKnownFunds';
import { listWellKnownStocks } from './wellKnownStocks';

const NEW_LISTING_DAY_COUNT = 12;
/** Over an invented security's whole history, so that a long one starts at a plausible price. */
const MAX_LOG_GROWTH = 1.3;

/** Returns `securityCount` profiles: the scenarios first, then well-known names, then invented. */
export function createProfiles(
  model: MarketModel,
  securityCount: number,
  minHistoryDayCount: number,
): SecurityProfile[] {
  const random = createRandom('profiles');

  function limitHistory(profile: SecurityProfile): SecurityProfile {
    const drawnDayCount = minHistoryDayCount + random.drawInteger(0, 60);
    const historyDayCount = Math.min(drawnDayCount, model.days.length);
    const firstDate = getItem(model.days, -historyDayCount).date;
    const listedDate = addDays(firstDate, -random.drawInteger(0, profile.business ? 9000 : 2500));
    const maxGrowth = MAX_LOG_GROWTH / -model.getYearOffset(firstDate);
    const yearlyGrowth = clampValue(profile.yearlyGrowth, -maxGrowth, maxGrowth);
    return { ...profile, historyDayCount, listedDate, yearlyGrowth };
  }

  const fixedProfiles = [
    ...listWellKnownStocks(),
    ...listWellKnownFunds(),
    ...listMinorKinds().map(limitHistory),
    limitHistory(drawCompany(random, SAMPLE_CODES.emerging, 'emerging')),
    limitHistory(drawCompany(random, SAMPLE_CODES.suspended, 'TWSE')),
    limitHistory(drawCompany(random, SAMPLE_CODES.delisted, 'TWSE')),
    {
      ...drawCompany(random, SAMPLE_CODES.newListing, 'TPEx'),
      business: { pe: 24, roe: 0.16, netMargin: 0.14, payoutRatio: 0.5 },
      listedDate: getItem(model.days, -NEW_LISTING_DAY_COUNT).date,
    },
  ].map((profile) => ({ ...profile, ...SCENARIOS[profile.code] }));

  const scenarioCodes = new Set<string>(Object.values(SAMPLE_CODES));
  const profiles = [
    ...fixedProfiles.filter((profile) => scenarioCodes.has(profile.code)),
    ...fixedProfiles.filter((profile) => !scenarioCodes.has(profile.code)),
  ].slice(0, securityCount);

  const usedIdentifiers = new Set(profiles.flatMap((profile) => [profile.code, profile.name]));
  while (profiles.length < securityCount) {
    const profile = drawSecurity(random);
    if (usedIdentifiers.has(profile.code) || usedIdentifiers.has(profile.name)) continue;
    usedIdentifiers.add(profile.code).add(profile.name);
    profiles.push(limitHistory(profile));
  }
  return profiles;
}
