import { MORNING } from "@/model/records.testkit";
import { readBackup } from "./read-backup";

export const NOW = new Date("2027-03-01T12:00:00.000Z");

export function readText(text) {
  return readBackup(new TextEncoder().encode(text), NOW);
}

export function fields(code, name = `Person ${code}`) {
  return { code, name, phone: "555-0100", jobTitle: null, company: null };
}

export function backupEntry(code, name, texts = []) {
  return { ...fields(code, name), notes: texts.map((text) => ({ text, createdAt: MORNING })) };
}
