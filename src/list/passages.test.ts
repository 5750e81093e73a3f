import { expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import { passagesFor } from "./passages";
import { parseQuery } from "@/search/query";

function bracket({ text, marks }) {
  return marks
    .toSorted((a, b) => b.start - a.start)
    .reduce(
      (shown, { start, end }) =>
        `${shown.slice(0, start)}[${shown.slice(start, end)}]${shown.slice(end)}`,
      text,
    );
}

function rowFor({ notes = [], ...fields }, query) {
  const entry = entryWith("1", { name: "Ana", phone: "(202) 555-0143", ...fields });
  const { code, name, phone, others } = passagesFor(
    entry,
    notes.map((text) => noteOn(entry, text)),
    parseQuery(query),
  );
  return [code, name, phone, ...others].map(bracket).filter((line) => line.includes("["));
}

test.each([
  [{ name: "Łukasz Wójcik" }, "wojc", ["Łukasz [Wójc]ik"]],
  [{ name: "Rene\u0301e Cafe\u0301" }, "cafe", ["Rene\u0301e [Cafe\u0301]"]],
  [{ notes: ["Große Straße 😀 blue"] }, "blue", ["Große Straße 😀 [blue]"]],
  [{ company: "Weiß GmbH" }, "weis", ["[Weiß] GmbH"]],
  [
    { jobTitle: "Gérante", notes: ["old", "gate\nblue"] },
    "gerante blue gate",
    ["[Gérante]", "[gate] [blue]"],
  ],
  [{ notes: ["ask for Ana"] }, "ana", ["[Ana]"]],
  [{ name: "Seán O’Brien" }, "obri", ["Seán [O’Bri]en"]],
  [{ name: "김미주" }, "밎", ["김[미주]"]],
  [{ name: "ヤマダ" }, "まだ", ["ヤ[マダ]"]],
  [{ name: "𝐀𝐧𝐚 𝐑𝐮𝐢𝐳" }, "ui", ["𝐀𝐧𝐚 𝐑[𝐮𝐢]𝐳"]],
  [{ phone: "555" }, "1", ["[1]"]],
  [{ phone: "+44 20 7946 0958" }, "020 79", ["+[44 20 79]46 0958"]],
  [{ phone: "06 39 98 12 34" }, "+33 6 39", ["[06 39] 98 12 34"]],
  [{ notes: ["blue van", "gate shut", "blue gate"] }, "gate blue", ["[blue] [gate]"]],
  [
    { notes: [`gate ${"far away ".repeat(30)}is blue`] },
    "blue gate",
    [`[gate] ${"far away ".repeat(12)}far awa…`, "…far away is [blue]"],
  ],
  [{}, "25550", ["(20[2) 555-0]143"]],
  [{ notes: [`${"far away ".repeat(30)}the side gate is blue`] }, "blue", ["…side gate is [blue]"]],
])("%j found by %j shows %j", (person, query, lines) => {
  expect(rowFor(person, query)).toEqual(lines);
});
