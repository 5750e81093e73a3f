import { MORNING } from "@/model/records.testkit";
import { readBackup } from "./reading/read-backup";

export const NOW = new Date("2027-03-01T12:00:00.000Z");

export function readText(text) {
  return readBackup(new TextEncoder().encode(text), NOW);
}

export const EXPORTED = "2027-01-06T09:00:00.000Z";

export function fileText(entries, exportedAt = EXPORTED) {
  return JSON.stringify({ format: "speeddial-export", version: 1, exportedAt, entries });
}

export async function readEntries(entries, exportedAt) {
  return (await readText(fileText(entries, exportedAt))).value;
}

export function fields(code, name = `Person ${code}`) {
  return { code, name, phone: "555-0100", jobTitle: null, company: null };
}

export function backupEntry(code, name, texts = []) {
  return { ...fields(code, name), notes: texts.map((text) => ({ text, createdAt: MORNING })) };
}
