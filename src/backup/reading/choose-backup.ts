import type { FileExchange } from "@/backup/file-exchange";
import { isOverSizeLimit } from "@/backup/limits";
import { refuse, type Checked } from "@/model/fault";
import type { Refusal } from "./parse-file";
import { readBackup, type Backup } from "./read-backup";

/** Null when the user cancels. */
export async function chooseBackup(
  files: FileExchange,
  onProgress?: (fraction: number) => void,
): Promise<Checked<Backup, Refusal> | null> {
  const file = await files.choose();
  if (!file) return null;
  try {
    if (isOverSizeLimit(file.size)) return refuse("megabytes");
    return await readBackup(await file.read(), new Date(), onProgress);
  } finally {
    file.discard();
  }
}
