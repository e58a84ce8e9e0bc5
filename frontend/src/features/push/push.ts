export interface ReceivedPush {
  title: string;
  /** The payload as the provider delivered it. The server sends a `PushTarget`. */
  data: unknown;
  /** True when the user tapped the notification; false when it arrived while the app was open. */
  wasTapped: boolean;
}

export interface Push {
  /** Shows the system's prompt if needed, and resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Resolves to this device's current token, or null without permission. It never prompts. */
  register(): Promise<string | null>;
  /** Also reports the notification that launched the app. Returns the unsubscribe function. */
  onReceive(listener: (message: ReceivedPush) => void): () => void;
}
