import type { IngestRunSummary, IngestStatus, ReportStatus } from '@sanwen/core';

const MAX_PRINTED_COUNT = 10;

export function formatRun(run: IngestRunSummary): string {
  const parts = [`${run.outcome}, editions published: ${run.editionCount}`];
  if (run.progress && run.estimatedFinishAt) {
    parts.push(`${Math.floor(100 * run.progress)}% done, ending about ${run.estimatedFinishAt}`);
  }
  const heading = `Run ${run.id} (${run.kind} ${run.fromDate} to ${run.toDate}): ${parts.join(', ')}`;
  return [heading, ...(run.message?.split('\n') ?? [])].join('\n  ');
}

function formatReport({
  report,
  market,
  period,
  code,
  outcome,
  rowCount,
  error,
}: ReportStatus): string {
  const result = error ?? `${outcome}, rows: ${rowCount}`;
  return `${report.padEnd(16)}${market.padEnd(9)}${period.padEnd(11)}${(code ?? '').padEnd(7)}${result}`;
}

function formatSection(title: string, entries: string[]): string {
  return [title, ...entries.flatMap((entry) => entry.split('\n'))].join('\n  ');
}

function formatList<Item>(
  title: string,
  { count, items }: { count: number; items: Item[] },
  formatItem: (item: Item) => string,
): string {
  const suffix = count > MAX_PRINTED_COUNT ? ` (latest ${MAX_PRINTED_COUNT})` : '';
  return formatSection(
    `${title}: ${count}${suffix}`,
    items.slice(0, MAX_PRINTED_COUNT).map(formatItem),
  );
}

function formatEdition({ edition, expectedDate, isCurrent }: IngestStatus): string {
  if (!edition)
    return 'Edition: none. Run "market backfill", or "market import" and "market publish".';
  const freshness = isCurrent ? 'current' : `stale: expected ${expectedDate}`;
  return `Edition: ${edition.isSample ? 'sample market ' : ''}as of ${edition.asOf} (${freshness})`;
}

export function formatStatus(status: IngestStatus): string {
  const periods = Object.entries(status.latestPeriods).map(
    ([name, period]) => `${name.padEnd(16)}${period ?? 'none'}`,
  );
  return [
    formatEdition(status),
    formatSection('Latest stored periods:', periods),
    formatSection(`Recent runs: ${status.runs.length}`, status.runs.map(formatRun)),
    formatSection(`Reports: ${status.reports.length}`, status.reports.map(formatReport)),
    formatList('Failing requests', status.failures, formatReport),
    formatList('Missing trading days', status.missingDays, String),
    formatList(
      'Unexplained price jumps',
      status.unexplainedJumps,
      ({ code, date, changePct }) =>
        `${date} ${code.padEnd(7)}${changePct > 0 ? '+' : ''}${changePct}%`,
    ),
  ].join('\n\n');
}
