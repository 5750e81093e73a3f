import type { TFunction } from "i18next";
import type { SpeedDial } from "@/model/records";
import { draftCountOf, notesOf, type Directory } from "@/store/directory";

const LOSABLE = ["entries", "notes", "drafts"] as const;

type Loss = Record<(typeof LOSABLE)[number], number>;

export function describeContents(t: TFunction, entries: number, conflicts: number): string {
  return t("preview.summary", {
    entries: entries ? t("counts.entries", { count: entries }) : t("counts.noEntries"),
    conflicts: conflicts ? t("counts.conflicts", { count: conflicts }) : t("counts.noConflicts"),
  });
}

export function lossOf(directory: Directory, deleted: Iterable<SpeedDial>): Loss {
  const loss = { entries: 0, notes: 0, drafts: 0 };
  for (const { id } of deleted) {
    loss.entries++;
    loss.notes += notesOf(directory, id).length;
    loss.drafts += draftCountOf(directory, id);
  }
  return loss;
}

/** "Merge deletes 1 entry, 2 notes and 1 draft." What is not lost goes unmentioned. */
export function describeLoss(t: TFunction, button: "merge" | "replace", loss: Loss): string {
  const lost = LOSABLE.filter((kind) => loss[kind] > 0).map((kind) =>
    t(`counts.${kind}`, { count: loss[kind] }),
  );
  const last = lost.pop();
  if (!last) return t(`preview.${button}KeepsAll`);
  const listed = lost.length > 0 ? t("preview.and", { first: lost.join(", "), last }) : last;
  return t(`preview.${button}Deletes`, { loss: listed });
}
