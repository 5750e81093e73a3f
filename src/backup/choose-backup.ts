import { refuse, type Checked } from "@/model/fault";
import type { FileExchange } from "./file-exchange";
import { isOverSizeLimit } from "./format";
import { readBackup, type Backup, type Refusal } from "./read-backup";

/** Null when the user cancels. */
export async function chooseBackup(files: FileExchange): Promise<Checked<Backup, Refusal> | null> {
  const file = await files.choose();
  if (!file) return null;
  try {
    if (isOverSizeLimit(file.size)) return refuse("tooLarge");
    return readBackup(await file.read(), new Date());
  } finally {
    file.discard();
  }
}
