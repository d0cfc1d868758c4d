/** What the acceptance checks need from a platform. Every method finds its control by testID. */
export type Driver = {
  /** Waits until the first such control is enabled, then taps it. */
  tapControl(testID: string): Promise<void>;
  /** Fails unless the control is disabled, then taps it anyway. */
  tapDisabledControl(testID: string): Promise<void>;
  typeText(testID: string, text: string): Promise<void>;
  /** Reads the text or value of each such control on screen, top to bottom. */
  readTexts(testID: string): Promise<string[]>;
  swipeLeft(testID: string): Promise<void>;
  /** Kills the app without warning and launches it again. */
  relaunchApp(): Promise<void>;
  goOffline(): Promise<void>;
};
