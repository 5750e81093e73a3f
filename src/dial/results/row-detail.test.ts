import { expect, test } from "vitest";
import { entryWith } from "@/model/records.testkit";
import { detailOf } from "./row-detail";

function detailsOf(people) {
  const entries = people.map((fields, at) => entryWith(String(at), fields));
  return entries.map((entry) => detailOf(entry, entries));
}

test("a row shows its company, else its job title, else its number", () => {
  const people = [{ company: "Depot", jobTitle: "Driver" }, { jobTitle: "Driver" }, {}];
  expect(detailsOf(people)).toEqual(["Depot", "Driver", "555-0100"]);
});

test("names that look the same once cut lead with their numbers", () => {
  const twins = [
    { name: "Margaret Okafor (home)", phone: "111", company: "Depot" },
    { name: "margaret okafor (work)", phone: "222", company: "Depot" },
  ];
  expect(detailsOf(twins)).toEqual(["111 · Depot", "222 · Depot"]);
});
