import type { Conference } from '@sanwen/core';
import { formatRocYear, parseDate } from '../formats/dates';
import { readCompanyRows } from '../formats/mopsTables';
import { selectCoveredRows, type TableRow } from '../formats/table';
import { decodeReply } from '../formats/text';
import type { Report } from '../report';
import { buildMopsFormRequest } from '../requests';

const TIME_PATTERN = /^([01]?\d|2[0-3]):[0-5]\d/;

function readConference(row: TableRow): Conference {
  const [startText = '', endText = startText] = row.getText('召開法人說明會日期').split('至');
  const date = parseDate(startText.trim());
  const endDate = parseDate(endText.trim());
  const time = TIME_PATTERN.exec(row.getText('召開法人說明會時間'))?.[0];
  return {
    code: row.getCode(),
    date,
    endDate: endDate >= date ? endDate : null,
    time: time?.padStart(5, '0') ?? null,
  };
}

export const conferencesReport: Report<Conference> = {
  name: 't100sb02_1',
  buildRequest: ({ market, period }) =>
    buildMopsFormRequest('t100sb02_1', market, {
      year: formatRocYear(period),
      month: period.slice(5),
    }),
  parseReply: (body) => ({
    rows: selectCoveredRows(readCompanyRows(decodeReply(body))).map(readConference),
  }),
};
