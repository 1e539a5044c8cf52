export interface PickedFile {
  name: string;
  /** Null when the file is over the limit that it was picked with. */
  bytes: Uint8Array | null;
}

export interface FileExchange {
  /** Gives null when nothing was chosen. */
  pick(maxBytes: number): Promise<PickedFile | null>;
  /** Hands a CSV file over. Whether it was then saved cannot be known. */
  share(name: string, text: string): Promise<void>;
}

/** A private folder that outlives the key-value storage. */
export interface CopyFolder {
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  /** The file appears whole or not at all. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}
