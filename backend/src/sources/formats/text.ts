import { isUtf8 } from 'node:buffer';
import type { SourceFailure } from '@sanwen/core';
import { SourceError } from '../sourceError';

/** Pages that the sites send in place of a report, usually with status 200. */
const ERROR_PAGES: [marker: string, failure: SourceFailure][] = [
  ['FOR SECURITY REASONS', 'blocked'],
  ['Attention Required! | Cloudflare', 'blocked'],
  ['<title>Just a moment...', 'blocked'],
  ['查詢過於頻繁', 'throttled'],
  ['查詢過量', 'throttled'],
  ['Unreachable Server', 'unavailable'],
  ['>檔案不存在', 'not_published'],
];

/** Ignores charset declarations: MOPS sends one report in either encoding and mislabels both. */
export function decodeText(body: Buffer): string {
  return new TextDecoder(isUtf8(body) ? 'utf-8' : 'big5').decode(body);
}

export function assertNotErrorPage(text: string): void {
  const errorPage = ERROR_PAGES.find(([marker]) => text.includes(marker));
  if (errorPage) {
    const [marker, failure] = errorPage;
    throw new SourceError(failure, `the reply is an error page containing "${marker}"`);
  }
}

/** Decodes `body`, and throws if it is empty or an error page. */
export function decodeReply(body: Buffer): string {
  const text = decodeText(body);
  if (text.trim() === '') throw new SourceError('truncated', 'the reply is empty');
  assertNotErrorPage(text);
  return text;
}

/** Throws for a reply that is not in `expectedFormat`, with an error page's own failure if it is one. */
export function rejectReply(body: Buffer, expectedFormat: string): never {
  const excerpt = decodeReply(body).trim().slice(0, 80);
  throw new SourceError('changed_format', `expected ${expectedFormat}, received "${excerpt}"`);
}
