export interface PushMessage {
  token: string;
  title: string;
  body: string;
}

export interface PushSender {
  sendMessages(messages: PushMessage[]): Promise<{ invalidTokens: string[] }>;
}
