import { EMPTY_INDEX, updateIndex } from "./code-index";
import { entryWith } from "./records.testkit";

export function indexOfCodes(codes) {
  return updateIndex(EMPTY_INDEX, { removed: [], added: codes.map((code) => entryWith(code)) });
}
