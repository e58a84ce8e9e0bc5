import { MINUTE_MS } from '@sanwen/core';

export interface Progress {
  /** The current step, such as "Importing prices". A new label restarts the time estimate. */
  label: string;
  /** Work done, in the unit of `total`. Omit both for a step of unknown length. */
  completed?: number;
  total?: number;
  /** Shown after the percentage, such as a file name or a date. */
  detail?: string;
}

export type ProgressListener = (progress: Progress) => void;

export interface ProgressOutput {
  isTTY?: boolean;
  columns?: number;
  write(text: string): unknown;
}

const TERMINAL_INTERVAL_MS = 100;
const PIPE_INTERVAL_MS = 5000;
const MIN_ELAPSED_FOR_ESTIMATE_MS = 2000;
const CLEAR_LINE = '\r\u001b[K';

/**
 * Runs `work` with a listener that prints its progress: one line rewritten in place on a terminal,
 * and otherwise a new line for each step and every five seconds.
 */
export async function runWithProgress<Result>(
  work: (onProgress: ProgressListener) => Promise<Result>,
  output: ProgressOutput = process.stderr,
): Promise<Result> {
  const intervalMs = output.isTTY ? TERMINAL_INTERVAL_MS : PIPE_INTERVAL_MS;
  let step = { label: '', startedAt: 0 };
  let printedAt = 0;

  function printProgress(progress: Progress): void {
    const now = Date.now();
    if (progress.label !== step.label) step = { label: progress.label, startedAt: now };
    else if (now - printedAt < intervalMs) return;
    printedAt = now;
    const line = formatProgress(progress, now - step.startedAt);
    // A line that wraps cannot be rewritten in place.
    const maxLength = (output.columns || 80) - 1;
    output.write(output.isTTY ? CLEAR_LINE + line.slice(0, maxLength) : `${line}\n`);
  }

  try {
    return await work(printProgress);
  } finally {
    if (output.isTTY) output.write(CLEAR_LINE);
  }
}

function formatProgress(progress: Progress, elapsedMs: number): string {
  const { label, completed = 0, total = 0, detail } = progress;
  const parts: string[] = [];
  if (total > 0) parts.push(`${Math.floor((100 * completed) / total)}%`);
  if (detail) parts.push(detail);
  if (completed > 0 && completed < total && elapsedMs >= MIN_ELAPSED_FOR_ESTIMATE_MS) {
    parts.push(`${formatDuration((elapsedMs * (total - completed)) / completed)} left`);
  }
  return parts.length > 0 ? `${label}: ${parts.join(', ')}` : label;
}

function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.ceil(durationMs / 1000)} s`;
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}
