export type Locale = {
  /** BCP-47, such as `fr-CA`. */
  languageTag: string;
  regionCode: string | null;
};

/** The small services of the operating system. */
export interface System {
  appVersion: string;
  now(): Date;
  locale(): Locale;
  newId(): string;
  sha256(text: string): Promise<string>;
  /** Tells the listener the present state, then each change. Returns the way to stop. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
  copyText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  /** A light tap under the finger. */
  vibrate(): void;
  /** Keeps the screen on, since a locked phone suspends the app. Returns the way to stop. */
  keepAwake(): () => void;
}
