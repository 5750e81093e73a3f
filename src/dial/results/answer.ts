import { isEmergencyCode } from "@/calling/emergency";
import type { DialState } from "@/dial/input/dialer";
import type { Labels } from "@/dial/use-labels";
import type { Note, SpeedDial } from "@/model/records";
import { notesOf, pinnedFirst, type Directory } from "@/store/directory";
import { arrange, type Arrangement } from "./arrange";
import type { RowMetrics } from "./metrics";
import { offersFor, type Offers } from "./offers";
import { detailOf } from "./row-detail";

export interface Row {
  entry: SpeedDial;
  detail: string;
  label: string;
  /** The head of a card, whose number stands under its name. */
  isHead: boolean;
}

/** Everything that the results show for a code. */
export interface Answer {
  code: string;
  /** By rank. The top match has none while a glance stands for it. */
  rows: (Row | null)[];
  longestCode: number;
  exact: SpeedDial | undefined;
  firstNote: Note | undefined;
  offers: Offers;
  noMatch: string;
  plan: Arrangement;
}

export interface Setting {
  labels: Labels;
  metrics: RowMetrics;
  height: number;
}

export function answerFor(dial: DialState, directory: Directory, setting: Setting): Answer {
  const { labels, metrics, height } = setting;
  const { code, matches } = dial;
  const entries = matches.map((match) => match.entry);
  const exact = matches[0]?.kind === "exact" ? entries[0] : undefined;
  const exactNotes = exact ? pinnedFirst(notesOf(directory, exact.id)) : null;
  const isEmergency = isEmergencyCode(code);
  const offers = offersFor(dial, isEmergency, labels);

  const noticeLabels = [offers.other?.label ?? "", offers.create].filter((label) => label !== "");
  const hasEmergency = isEmergency && !exact;
  const plan = arrange(
    { hasEmergency, noticeLabels, rowCount: entries.length, exactNotes },
    height,
    metrics,
  );

  const rows = entries.map((entry, rank) => {
    if (rank === 0 && plan.topMatch === "glance") return null;
    const isHead = rank === 0 && plan.topMatch === "card";
    const detail = isHead ? entry.phone : detailOf(entry, entries);
    const label = `${labels.row({ name: entry.name, code: entry.code })}, ${detail}`;
    return { entry, detail, label, isHead };
  });
  const longestCode = Math.max(0, ...entries.map((entry) => entry.code.length));
  const isNoMatch = code !== "" && entries.length === 0 && !isEmergency;
  const noMatch = isNoMatch ? labels.noMatch({ code }) : "";
  return { code, rows, longestCode, exact, firstNote: exactNotes?.[0], offers, noMatch, plan };
}
