import fc from "fast-check";
import { expect, test } from "vitest";
import { inListOrder } from "@/model/code-index";
import { EXAMPLES } from "@/model/examples.testkit";
import { entryWith, noteOn } from "@/model/records.testkit";
import { applyChange } from "@/store/directory";
import { directoryOf } from "@/store/store.testkit";
import cases from "./cases/search.json";
import { fold } from "./fold";
import { createSearch } from "./search";
import { findAll } from "./search.testkit";

// The first in the list, and so long that a search indexes nothing else by itself.
const LONG = { code: "0", name: "#", phone: "", notes: ["#".repeat(30_000)] };

/** Every query is put to the index and to a list that has none, and both must answer alike. */
function searchIn(people) {
  const [indexed, skimmed] = [true, false].map((isPrepared) => {
    const directory = directoryOf([...people, LONG]);
    const search = createSearch(directory);
    if (isPrepared) while (search.prepareMore());
    const entries = inListOrder(directory.index);
    return (query) =>
      findAll(search, query)
        .filter((place) => place > 0)
        .map((place) => entries[place].name);
  });
  return (query) => {
    const names = indexed(query);
    expect(skimmed(query), `skimming for ${query}`).toEqual(names);
    return names;
  };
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
  { entry: { name: "D´Ávila" }, query: "d'avila", found: true },
  { entry: { name: "O'Brien-Smith" }, query: "obrien-smith", found: true },
  { entry: { name: "Ana" }, query: "a-n", found: false },
  { entry: { name: "Bob", notes: ["gate code"] }, query: "gatecode", found: false },
  { entry: { name: "ג׳וֹרְג׳ בן־דוד" }, query: "ג'ורג' בן-דוד", found: true },
  { entry: { name: "علی\u200cرضا موسى" }, query: "عليرضا موسی", found: true },
  { entry: { name: "ﾄﾞﾗえもん" }, query: "どらエモン", found: true },
  { entry: { name: "ジョン・スミス" }, query: "じょんすみす", found: true },
  { entry: { name: "ジャン゠リュック" }, query: "ジャン-リュック", found: true },
  { entry: { name: "たなか" }, query: "た.か", found: false },
  // Folded a second time, these two marks would change places.
  { entry: { name: "Bob", notes: ["x ก่\u200bุ"] }, query: "bob x ก่\u200bุ", found: true },
  { entry: { name: "김미고" }, query: "김..고", found: false },
  { entry: { name: "(주)(고려)" }, query: "(주)(고", found: true },
  { entry: { name: "김미주" }, query: "김민", found: false },
  { entry: { name: "Bob", code: "305" }, query: "30", found: false },
  { entry: { name: "Bob", code: "305", notes: ["gate 4821"] }, query: "bob 305 4821", found: true },
  { entry: { name: "Bob", notes: ["floor 3, door 12"] }, query: "12 3", found: true },
  { entry: { name: "Bob", phone: "+44 20 7946 0958" }, query: "+33 20 7946", found: false },
  { entry: { name: "Bob", phone: "+44 20 7946 0958" }, query: "09460", found: false },
  { entry: { name: "Bob", phone: "+44 20 7946 0958" }, query: "ana 020 7946", found: false },
  { entry: { name: "Bob", phone: "+1 202 555 0143" }, query: "0202", found: false },
  { entry: { name: "Bob", phone: "+44 (020) 7946 0958" }, query: "+44 20 7946", found: true },
  { entry: { name: "Bob", phone: "0044 20 7946 0958" }, query: "020 7946", found: true },
  { entry: { name: "Bob", phone: "011 440 5550" }, query: "+27 11 440", found: true },
  { entry: { name: "Bob", phone: "800-555-0143" }, query: "1-800", found: true },
  { entry: { name: "Bob", phone: "+55 11 96123-4567" }, query: "015 11 96123 4567", found: true },
];

test.each([...cases, ...MORE])("$query in $entry.name: $found", ({ entry, query, found }) => {
  expect(searchIn([entry])(query)).toEqual(found ? [entry.name] : []);
});

test.each([
  ["곽일권", "ㄱ 고 과 곽 곽ㅇ 곽이 곽일 곽읽 곽일구 곽일궈 곽일권"],
  ["최희수", "ㅊ 초 최 쵷 최흐 최희 최흿 최희수"],
])("%s stays found at every key", (name, shown) => {
  const search = searchIn([{ name }, { name: "민서" }]);
  for (const query of shown.split(" ")) expect(search(query), query).toEqual([name]);
});

test.each([
  ["national", "international"],
  ["international", "national"],
])("every region's examples, stored in %s form, are found in %s form", (stored, typed) => {
  const people = EXAMPLES.map((example) => ({
    name: `${example.region} ${example.type}`,
    phone: example[stored],
    query: example[typed],
  }));
  const search = searchIn(people);
  expect(people.filter(({ name, query }) => !search(query).includes(name))).toEqual([]);
  expect(people.filter(({ name, query }) => !search(query.slice(0, -2)).includes(name))).toEqual(
    [],
  );
});

test("a longer query can find more, and the results stay in list order", () => {
  const search = searchIn([
    { code: "1", name: "Abroad", phone: "+44 20 7946 1958" },
    { code: "020", name: "Code", phone: "555" },
    { code: "100", name: "Plain", phone: "10201" },
  ]);
  expect(["(", "(10", "020"].map(search)).toEqual([[], ["Plain"], ["Abroad", "Code", "Plain"]]);
});

test("a code's last digit finds its entry, which the digits before it had ruled out", () => {
  const search = searchIn([{ code: "305", name: "Bob", phone: "555" }]);
  expect(["3", "30", "305"].map(search)).toEqual([[], [], ["Bob"]]);
});

test("a note is found once added, and no longer once deleted", () => {
  const note = noteOn(entryWith("1"), "blue");
  let directory = directoryOf([{ name: "Ana" }]);
  const found = [{}, { putNotes: [note] }, { deleteNotes: [note] }].map((change) => {
    directory = applyChange(directory, change);
    return findAll(createSearch(directory), "blue");
  });
  expect(found).toEqual([[], [0], []]);
});

/** The rules for numbers that have no other form, written plainly. */
function referenceSearch(people, query) {
  const groups = [[]];
  for (const word of fold(query).split(" ").filter(Boolean)) {
    if (/^[\d().-]+$/.test(word)) groups.at(-1).push(word);
    else groups.push([word], []);
  }
  function has({ name, phone, company, notes }, code, words) {
    const names = ["", "-", " ", "- "].map((gone) => name.replace(RegExp(`[${gone}]`, "g"), ""));
    const fields = [...names, company, ...notes].map(fold);
    const digits = /[a-z]/.test(words.join("")) ? "" : words.join("").replace(/\D/g, "");
    if (digits === "") fields.push(phone);
    else if (phone.replace(/\D/g, "").includes(digits)) return true;
    return words.every((word) => word === code || fields.some((field) => field.includes(word)));
  }
  return people
    .filter((person, at) => groups.every((words) => has(person, String(at + 1), words)))
    .map(({ name }) => name);
}

test("narrowing equals a fresh scan through typing, deleting and editing in the middle", () => {
  const letter = fc.constantFrom(..."aÁsß29(-. ");
  const text = fc.string({ unit: letter, maxLength: 8 });
  const phone = fc.string({ unit: fc.constantFrom(..."29(- "), minLength: 3 });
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
        const search = searchIn(people);
        let query = "";
        for (const { fromEnd, cut, put } of edits) {
          const caret = Math.max(0, query.length - fromEnd);
          query = query.slice(0, Math.max(0, caret - cut)) + put + query.slice(caret);
          expect(search(query)).toEqual(referenceSearch(people, query));
        }
      },
    ),
  );
});
