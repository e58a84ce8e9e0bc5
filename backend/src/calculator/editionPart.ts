import {
  buildDividendProfile,
  type DividendProfile,
  fromEpochDay,
  type IsoDate,
  type StockHistory,
} from '@sanwen/core';
import type { EditionContext, EditionPart } from '../publish/editionPart';
import { writeDividendProfiles } from './dividendProfiles';

/** `listedDate` refers to the current board, so a stock that changed boards has earlier bars. */
function getFirstTradingDate({ security, bars }: StockHistory, asOf: IsoDate): IsoDate {
  const [firstBarDay] = bars.days;
  const firstBarDate = firstBarDay === undefined ? asOf : fromEpochDay(firstBarDay);
  const { listedDate } = security;
  return listedDate !== null && listedDate < firstBarDate ? listedDate : firstBarDate;
}

export function createCalculatorPart({ editionId }: EditionContext): EditionPart {
  const profiles: DividendProfile[] = [];
  return {
    addStock({ header, history, snapshot }) {
      const firstTradingDate = getFirstTradingDate(history, header.asOf);
      profiles.push(buildDividendProfile(header, snapshot.adjustedDividends, firstTradingDate));
    },
    write: (client) => writeDividendProfiles(client, editionId, profiles),
  };
}
