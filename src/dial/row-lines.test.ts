import { expect, test } from "vitest";
import { entryWith } from "@/model/records.testkit";
import { linesUnderName } from "./row-lines";

function linesOf(people, room) {
  const matches = people.map((fields, rank) => ({ entry: entryWith(String(rank), fields), rank }));
  return matches.map((match) =>
    linesUnderName({ match, matches, room, newestNote: people[match.rank].note }),
  );
}

const PEOPLE = [{ note: "gate\n4821" }, { note: "dog" }, { company: "Depot" }, {}];

test("with room, each row shows its newest note, else its workplace, else its number", () => {
  expect(linesOf(PEOPLE, "all")).toEqual([["gate 4821"], ["dog"], ["Depot"], ["555-0100"]]);
});

test("with little room, only the top match shows its note", () => {
  expect(linesOf(PEOPLE, "top")).toEqual([["gate 4821"], [], [], []]);
  expect(linesOf(PEOPLE, "none")).toEqual([[], [], [], []]);
});

test("namesakes show their numbers however little room there is", () => {
  const twins = [
    { name: "Ana", phone: "111", note: "gate" },
    { name: "ana", phone: "222", company: "Depot" },
  ];
  expect(linesOf(twins, "none")).toEqual([["111"], ["222 · Depot"]]);
  expect(linesOf(twins, "all")).toEqual([["111", "gate"], ["222 · Depot"]]);
});
