import fc from "fast-check";
import { expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import { applyChange } from "@/store/directory";
import { directoryOf } from "@/store/store.testkit";
import cases from "./cases/search.json";
import { fold } from "./fold";
import { parseQuery } from "./query";
import { createSearch } from "./search";

function namesFound(search, query) {
  return search(parseQuery(query)).map(({ entry }) => entry.name);
}

const MORE = [
  { entry: { name: "ΟΔΥΣΣΈΑΣ" }, query: "οδυσσεας", found: true },
  { entry: { name: "Οδυσσέας" }, query: "ΟΔΥΣ", found: true },
  { entry: { name: "Işık İnan" }, query: "isik inan", found: true },
  { entry: { name: "Þórður Ærø Œuvre Đặng" }, query: "thordur aero oeuvre dang", found: true },
  { entry: { name: "O'Brien" }, query: "o’brien", found: true },
  { entry: { name: "Jose\u0301" }, query: "josé", found: true },
  { entry: { name: "مُحَمَّد" }, query: "محمد", found: true },
  { entry: { name: "Bob", phone: "202 555 0143" }, query: "٥٥٥٠١", found: true },
  {
    entry: { name: "Bob", phone: "202 555 0143" },
    query: "\u202d202.555\u20110143\u202c",
    found: true,
  },
  { entry: { name: "Bob", company: "Depot" }, query: "bobdepot", found: false },
];

test.each([...cases, ...MORE])("$query in $entry.name: $found", ({ entry, query, found }) => {
  expect(namesFound(createSearch(directoryOf([entry])), query)).toEqual(found ? [entry.name] : []);
});

test("a longer query can find more", () => {
  const search = createSearch(directoryOf([{ name: "Bob", phone: "202 555" }]));
  expect(["(", "(2"].map((query) => namesFound(search, query))).toEqual([[], ["Bob"]]);
});

test("a note is found once added, and no longer once deleted", () => {
  const note = noteOn(entryWith("1"), "blue");
  let directory = directoryOf([{ name: "Ana" }]);
  const found = [{}, { putNotes: [note] }, { deleteNotes: [note] }].map((change) => {
    directory = applyChange(directory, change);
    return namesFound(createSearch(directory), "blue");
  });
  expect(found).toEqual([[], ["Ana"], []]);
});

function referenceSearch(people, query) {
  function has({ name, phone, company, notes }, word) {
    const isNumber = /^[\d+()./-]+$/.test(word) && /\d/.test(word);
    const inPhone = isNumber && phone.replace(/\D/g, "").includes(word.replace(/\D/g, ""));
    return inPhone || [name, phone, company, ...notes].some((field) => fold(field).includes(word));
  }
  const words = fold(query).split(" ").filter(Boolean);
  return people
    .filter((person) => words.every((word) => has(person, word)))
    .map(({ name }) => name);
}

test("narrowing equals a fresh scan through typing, deleting and editing in the middle", () => {
  const letter = fc.constantFrom(..."aÁsß12(-. ");
  const text = fc.string({ unit: letter, maxLength: 8 });
  const phone = fc.string({ unit: fc.constantFrom(..."12(- "), minLength: 3 });
  const person = fc.record({
    name: text,
    phone,
    company: text,
    notes: fc.array(text, { maxLength: 2 }),
  });
  const edit = fc.record({
    fromEnd: fc.constantFrom(0, 0, 0, 1, 3),
    cut: fc.constantFrom(0, 0, 1, 4),
    put: fc.option(letter, { nil: "" }),
  });
  fc.assert(
    fc.property(
      fc.array(person, { minLength: 8, maxLength: 20 }),
      fc.array(edit, { maxLength: 40, size: "max" }),
      (people, edits) => {
        const search = createSearch(directoryOf(people));
        let query = "";
        for (const { fromEnd, cut, put } of edits) {
          const caret = Math.max(0, query.length - fromEnd);
          query = query.slice(0, Math.max(0, caret - cut)) + put + query.slice(caret);
          expect(namesFound(search, query)).toEqual(referenceSearch(people, query));
        }
      },
    ),
  );
});
