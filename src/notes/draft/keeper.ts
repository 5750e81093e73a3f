import { createStore, type StoreApi } from "zustand/vanilla";
import { isForNewNote, type Draft, type DraftPlace } from "@/model/records";
import type { Change } from "@/storage/storage";
import type { DirectoryStore } from "@/store/directory-store";
import { addNote, editNote } from "@/store/plans";
import { leftAfterSave } from "./typing";

/** What a field holds that storage does not hold yet. */
interface Unstored {
  place: DraftPlace;
  /** Null when the draft has ended. */
  text: string | null;
  keystroke: number;
  /** Why the latest write failed. It stays until one succeeds. */
  error: Error | null;
}

interface DraftKeeper {
  /** By the place's id. A place that is not here holds what the directory has. */
  unstored: StoreApi<ReadonlyMap<string, Unstored>>;
  /** Shows the text at once and stores it. Null ends the draft. */
  type: (place: DraftPlace, text: string | null) => void;
  /** Makes `noteText` the note, and ends the draft in the same transaction. */
  save: (draft: Draft, noteText: string) => Promise<void>;
  discard: (place: DraftPlace) => Promise<void>;
  /** Writes again whatever could not be stored. */
  retry: () => void;
}

function changeFor({ id, speedDialId }: DraftPlace, text: string | null): Change {
  if (text === null) return { deleteDrafts: [{ id, speedDialId }] };
  return { putDrafts: [{ id, speedDialId, text }] };
}

/**
 * Nothing waits for a timer, which a phone stops along with the app. Each keystroke queues a write,
 * and a write that a later keystroke has overtaken is skipped, so slow storage builds no backlog.
 */
export function createDraftKeeper(store: DirectoryStore): DraftKeeper {
  const unstored = createStore<ReadonlyMap<string, Unstored>>(() => new Map());
  let keystrokes = 0;

  function unstoredAt({ id }: DraftPlace): Unstored | undefined {
    return unstored.getState().get(id);
  }

  function hold({ id }: DraftPlace, typed: Unstored | null): void {
    const next = new Map(unstored.getState());
    if (typed) next.set(id, typed);
    else next.delete(id);
    unstored.setState(next, true);
  }

  function type(place: DraftPlace, text: string | null): void {
    const keystroke = ++keystrokes;
    hold(place, { place, text, keystroke, error: unstoredAt(place)?.error ?? null });

    function isLatest(): boolean {
      return unstoredAt(place)?.keystroke === keystroke;
    }
    function onStored(): void {
      if (isLatest()) hold(place, null);
    }
    function onFailed(error: Error): void {
      const latest = unstoredAt(place);
      if (latest) hold(place, { ...latest, error });
    }
    store.write(() => (isLatest() ? changeFor(place, text) : {})).then(onStored, onFailed);
  }

  async function save(draft: Draft, noteText: string): Promise<void> {
    const plan = isForNewNote(draft) ? addNote(draft.id, noteText) : editNote(draft, noteText);
    await store.write((...turn) => ({ ...plan(...turn), ...changeFor(draft, null) }));
    const typed = unstoredAt(draft);
    const left = typed ? leftAfterSave(draft, typed.text) : null;
    if (left === null) hold(draft, null);
    else type(draft, left);
  }

  async function discard(place: DraftPlace): Promise<void> {
    await store.write(() => changeFor(place, null));
    hold(place, null);
  }

  function retry(): void {
    for (const { place, text, error } of unstored.getState().values()) {
      if (error) type(place, text);
    }
  }

  return { unstored, type, save, discard, retry };
}
