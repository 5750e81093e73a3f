import { deviceFolder } from "./device-folder";

/** In SQLite's words, so that one test of an error's text finds both. */
export function fullStorageError(cause?: unknown): Error {
  return new Error("The disk is full", { cause });
}

/** A full disk also fails as a file that will not open and, on iOS, in the user's language. */
export async function blameFullStorage(error: unknown): Promise<never> {
  throw (await deviceFolder.lacksRoom(error)) ? fullStorageError(error) : error;
}
