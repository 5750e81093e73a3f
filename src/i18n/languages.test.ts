import { describe, expect, test } from "vitest";
import { LANGUAGES, resolveLanguage } from "./languages";
import { en } from "./resources/en";
import { translator } from "./translator";

function placeholdersByKey(strings) {
  const pairs = Object.entries(strings).flatMap(([group, texts]) =>
    Object.entries(texts).map(([key, text]) => [
      `${group}.${key}`,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );
  return Object.fromEntries(pairs);
}

describe.each(LANGUAGES)("$name", ({ tag, strings }) => {
  test("has English's keys and placeholders, and each of its own plural forms", () => {
    const forms = new Intl.PluralRules(tag).resolvedOptions().pluralCategories;
    const expected = Object.entries(placeholdersByKey(en)).flatMap(([key, placeholders]) => {
      const [stem, form] = key.split("_");
      return form ? forms.map((own) => [`${stem}_${own}`, placeholders]) : [[key, placeholders]];
    });
    expect(placeholdersByKey(strings)).toEqual(Object.fromEntries(expected));
  });

  test.each(["{{code}}", "{{name}}", "$t(common.call)", "$& $1 $$", "<b>A & 'B'</b>"])(
    "keeps the name %s as text",
    (name) => {
      const t = translator.getFixedT(tag);
      const plain = t("dial.rowLabel", { name: "NAME", code: "22" });
      expect(t("dial.rowLabel", { name, code: "22" })).toBe(plain.split("NAME").join(name));
    },
  );
});

test("counts follow the language's plural rule", () => {
  expect(["en", "fr"].map((lng) => translator.t("counts.notes", { lng, count: 0 }))).toEqual([
    "0 notes",
    "0 note",
  ]);
});

test.each([
  ["fr", ["es-MX"], "fr"],
  ["system", ["de-DE", "es-MX"], "es"],
  [undefined, ["pt-PT"], "pt-BR"],
  [undefined, ["ja-JP"], "en"],
  ["xx", ["fr-CA"], "fr"],
])("the choice %s on a system in %j gives %s", (saved, system, tag) => {
  expect(resolveLanguage(saved, system)).toBe(tag);
});
