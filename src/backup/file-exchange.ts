import type { BackupFile } from "./format";

export type Delivery =
  | { kind: "offered" }
  | { kind: "downloaded" }
  | { kind: "kept"; location: string };

interface ChosenFile {
  size: number;
  read(): Promise<Uint8Array>;
  /** Frees the copy that the picker made. */
  discard(): void;
}

export interface FileExchange {
  deliver(file: BackupFile): Promise<Delivery>;
  /** Null when the user cancels. */
  choose(): Promise<ChosenFile | null>;
}
