export interface Toast {
  text: string;
  durationMs: number;
  /** From the bottom edge of the screen. */
  marginBottom: number;
  backgroundColor: string;
  action?: { text: string; textColor: string; onPress: () => void };
}

export interface Toaster {
  /** Replaces the toast that is showing. */
  show(toast: Toast): void;
}
