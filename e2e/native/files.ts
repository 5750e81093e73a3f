// expo-file-system over a real folder, after its FileSystemFile.kt and FileSystemPath.kt.
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join } from "node:path";

export const DISK = fs.mkdtempSync(join(tmpdir(), "speed-dial-phone-"));
/** Where Android's picker finds the user's own files. Deleting one there works too. */
export const PROVIDER = "content://com.android.externalstorage.documents/document";

export function eraseDisk() {
  fs.rmSync(DISK, { recursive: true, force: true });
}

export function resetFiles() {
  eraseDisk();
  for (const folder of ["cache", "documents", "user"]) {
    fs.mkdirSync(join(DISK, folder), { recursive: true });
  }
}

/** Every file under "cache", "documents" or "user", by its path from there. */
export function filesIn(folder) {
  const root = join(DISK, folder);
  const paths = fs.readdirSync(root, { recursive: true });
  return [...paths].filter((path) => fs.statSync(join(root, path)).isFile());
}

export function pathOf(uri) {
  return uri.replace(PROVIDER, join(DISK, "user")).replace("file://", "");
}

/** Writes a file as the system or another app would, and gives its URI. */
export function putFile(path, contents) {
  fs.mkdirSync(dirname(join(DISK, path)), { recursive: true });
  fs.writeFileSync(join(DISK, path), contents);
  return `file://${join(DISK, path)}`;
}

export class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");
    if (!/^(file|content):\/\//.test(this.uri)) throw new Error("URI is not absolute");
  }
  get name() {
    return basename(this.uri);
  }
  get exists() {
    return fs.existsSync(pathOf(this.uri));
  }
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

export class File extends Directory {
  get size() {
    return this.exists ? fs.statSync(pathOf(this.uri)).size : null;
  }
  create({ overwrite = false } = {}) {
    fs.writeFileSync(pathOf(this.uri), "", { flag: overwrite ? "w" : "wx" });
  }
  write(contents) {
    fs.writeFileSync(pathOf(this.uri), contents);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(pathOf(this.uri)));
  }
}

export const Paths = {
  cache: new Directory(`file://${DISK}/cache`),
  document: new Directory(`file://${DISK}/documents`),
};
