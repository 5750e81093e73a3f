import google from "google-libphonenumber";
import { expect, test } from "vitest";
import { directoryOf } from "@/store/store.testkit";
import { createSearch } from "./search";
import { findAll } from "./search.testkit";

const { PhoneNumberFormat, PhoneNumberUtil } = google;
const util = PhoneNumberUtil.getInstance();

// A mobile for each start that Google's library allows, some with a 15 among their own digits.
const MOBILES = Array.from({ length: 2900 }, (_, at) =>
  util.parse(`+549${1100 + at}${at % 2 ? "151567" : "456789"}`),
).filter((number) => util.isValidNumber(number));

test.each([
  ["NATIONAL", "INTERNATIONAL"],
  ["INTERNATIONAL", "NATIONAL"],
])("a mobile stored in %s form stays found at every key of its %s form", (stored, typed) => {
  expect(MOBILES.length).toBeGreaterThan(300);
  const lost = MOBILES.flatMap((number) => {
    const phone = util.format(number, PhoneNumberFormat[stored]);
    const search = createSearch(directoryOf([{ phone }]));
    const query = util.format(number, PhoneNumberFormat[typed]);
    return Array.from(query, (_, at) => query.slice(0, at + 1))
      .filter((start) => /^(0|\+54 9 )\d/.test(start))
      .filter((start) => findAll(search, start).length === 0);
  });
  expect(lost).toEqual([]);
});

test.each([
  ["011 2345-6789", "+54 9 11 2345-6789", true],
  ["+54 9 11 2345", "011 2345-6789", true],
  ["+54 9 11 2345", "11 15 2345-6789", true],
  ["011 2315", "+54 9 11 2345-6789", false],
  ["+54 9 11 234", "011 2315-4000", false],
  ["011 15 2345", "+54 11 2345-6789", false],
  ["+54 9 11 2346", "011 15-2345-6789", false],
  ["+54 9", "011 4321-5678", false],
  ["06 39 98", "+33 9 63 99 81 23", false],
  ["+33 9 63 99", "06 39 98 12 34", false],
])("%s in %s: %s", (query, phone, isFound) => {
  expect(findAll(createSearch(directoryOf([{ phone }])), query)).toEqual(isFound ? [0] : []);
});
