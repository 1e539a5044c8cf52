export interface PickedImage {
  /** A copy of the app's own, to be discarded once read. */
  uri: string;
  /** 0 when the system could not tell. */
  pixels: number;
}

export interface PhotoPicker {
  /** Gives no images when nothing was chosen. */
  pick(): Promise<PickedImage[] | 'denied'>;
  discard(uri: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
