import type { PushTarget } from '@sanwen/core';

export interface PushText {
  title: string;
  body: string;
}

export interface PushMessage extends PushText {
  token: string;
  data: PushTarget;
}

export interface PushSender {
  /**
   * Delivers `messages` and returns the tokens that the provider reports as permanently invalid.
   * The server never repeats a call, so an implementation retries its own transient failures.
   */
  sendMessages(messages: PushMessage[]): Promise<{ invalidTokens: string[] }>;
}
