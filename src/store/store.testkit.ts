import { inListOrder } from "@/model/code-index";
import { entryWith, MORNING, noteOn } from "@/model/records.testkit";
import { directoryFrom, notesOf } from "./directory";
import { createDirectoryStore } from "./directory-store";

let lastId = 0;

export async function openStore(storage, now = () => MORNING) {
  const store = createDirectoryStore(async () => storage, { newId: () => `id-${++lastId}`, now });
  await store.open();
  return store;
}

/** Each person is an entry's fields, with note texts from the oldest. */
export function directoryOf(people) {
  const entries = people.map(({ code, ...fields }, at) =>
    entryWith(code ?? String(at + 1), fields),
  );
  const notes = entries.flatMap((entry, at) =>
    (people[at].notes ?? []).map((text, age) => noteOn(entry, text, { id: `${at}-${age}` })),
  );
  return directoryFrom({ entries, notes, drafts: [], settings: {} });
}

/** The list as a backup holds it. */
export function listed(directory) {
  return inListOrder(directory.index).map(({ id, code, name, phone, jobTitle, company }) => {
    const notes = notesOf(directory, id).map(({ text, createdAt, isPinned }) => ({
      text,
      createdAt,
      ...(isPinned && { pinned: true }),
    }));
    return { code, name, phone, jobTitle, company, notes };
  });
}
