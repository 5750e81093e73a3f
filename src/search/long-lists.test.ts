import fc from "fast-check";
import { expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import { applyChange, notesOf } from "@/store/directory";
import { directoryOf } from "@/store/store.testkit";
import { knownTextOf } from "./entry-text";
import { parseQuery } from "./query";
import { createSearch } from "./search";
import { findAll } from "./search.testkit";

test.each([
  ["gate blue", "BLUE"],
  ["ворота Синий", "синии"],
  ["πύλη Κωδικός", "κωδικοσ"],
  ["دروازه کلید", "كليد"],
  ["cổng Đường", "duong"],
  ["फाटक दरवाज़ा", "दरवाज़ा"],
  ["ประตู น้ำเงิน", "น้ำเงิน"],
  ["ゲート カギ", "かぎ"],
  ["대문 주차장", "주찾"],
  ["📦 Straße", "strasse"],
])("a long list of %s is searched in pieces, without being folded", (words, query) => {
  const [common, rare] = words.split(" ");
  const people = Array.from({ length: 300 }, (_, at) => ({
    notes: [`${common} `.repeat(280) + (at % 3 === 0 ? rare : "")],
  }));
  const directory = directoryOf(people);
  const hunt = createSearch(directory).start(parseQuery(query));
  const early = hunt.found();
  while (hunt.lookFurther());
  const places = Array.from({ length: 100 }, (_, at) => at * 3);
  expect(hunt.found()).toEqual({ places, isComplete: true });
  expect(early.places.length).toBeGreaterThan(0);
  expect(early).toEqual({ places: places.slice(0, early.places.length), isComplete: false });
  const entries = [...directory.entries.values()];
  const folded = entries.filter((entry) => knownTextOf(entry, notesOf(directory, entry.id)));
  expect(folded.length).toBeLessThan(40);
});

test("an indexed list answers at once after a change", () => {
  const directory = directoryOf(
    Array.from({ length: 300 }, () => ({ notes: ["ворота ".repeat(280)] })),
  );
  const search = createSearch(directory);
  while (search.prepareMore());
  const changed = applyChange(directory, { putNotes: [noteOn(entryWith("299"), "new")] });
  const found = createSearch(changed).start(parseQuery("new")).found();
  expect(found).toEqual({ places: [298], isComplete: true });
});

test("typing on while a list is half indexed and half skimmed loses nobody", () => {
  const people = Array.from({ length: 60 }, (_, at) => ({
    name: ["Ana", "Anna", "Nan"][at % 3],
    phone: at % 4 === 0 ? "+44 20 7946 0958" : `555 0${at}`,
    notes: ["#".repeat(5000)],
  }));
  const queries = ["a", "an", "ann", "n", "0", "02", "020", "an 0", "an 020", "4", "44"];
  const indexed = createSearch(directoryOf(people));
  while (indexed.prepareMore());
  const key = fc.record({
    query: fc.constantFrom(...queries),
    looks: fc.nat(12),
    reads: fc.nat(2),
  });
  fc.assert(
    fc.property(fc.array(key, { minLength: 6 }), (keys) => {
      const search = createSearch(directoryOf(people));
      for (const { query, looks, reads } of keys) {
        const hunt = search.start(parseQuery(query));
        for (let piece = 0; piece < reads; piece++) search.prepareMore();
        for (let piece = 0; piece < looks; piece++) hunt.lookFurther();
        const { places, isComplete } = hunt.found();
        const all = findAll(indexed, query);
        expect(places).toEqual(isComplete ? all : all.slice(0, places.length));
      }
    }),
  );
});
