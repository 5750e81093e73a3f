import { createStore, type StoreApi } from "zustand/vanilla";
import type { Stamps } from "@/model/records";
import type { Change, OnProgress, Storage } from "@/storage/storage";
import { applyChange, directoryFrom, emptyDirectory, type Directory } from "./directory";

/** Works out a change from the directory as it is when its turn comes. It may throw. */
export type Plan<Planned extends Change = Change> = (
  directory: Directory,
  stamps: Stamps,
) => Planned;

export interface DirectoryStore {
  state: StoreApi<Directory>;
  /** Opens storage and loads all of it. */
  open(): Promise<void>;
  /** Memory changes only after storage has committed, so a rejection leaves both as they were. */
  write<Planned extends Change>(plan: Plan<Planned>, onProgress?: OnProgress): Promise<Planned>;
}

export function createDirectoryStore(
  openStorage: () => Promise<Storage>,
  stamps: Stamps,
): DirectoryStore {
  const state = createStore(() => emptyDirectory());
  let storage: Storage | null = null;
  let lastTask: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  function open(): Promise<void> {
    return inTurn(async () => {
      const opened = await openStorage();
      state.setState(directoryFrom(await opened.load()), true);
      storage = opened;
    });
  }

  function write<Planned extends Change>(
    plan: Plan<Planned>,
    onProgress?: OnProgress,
  ): Promise<Planned> {
    return inTurn(async () => {
      if (!storage) throw new Error("The store is not open");
      const change = plan(state.getState(), stamps);
      if (Object.keys(change).length === 0) return change;
      await storage.commit(change, onProgress);
      state.setState(applyChange(state.getState(), change), true);
      return change;
    });
  }

  return { state, open, write };
}
