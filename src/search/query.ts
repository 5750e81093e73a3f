import { digitsOf } from "@/model/digits";
import { toPlainDialText } from "@/model/phone";
import { fold } from "./fold";

export interface Word {
  text: string;
  /** Set when the word could be part of a phone number. */
  digits: string | null;
}

const NUMBER_PART = /^[+()/-]*\d[\d+()/-]*$/;

export function parseQuery(query: string): Word[] {
  const texts = new Set(fold(query).match(/\S+/g));
  return [...texts].map((text) => {
    const digits = NUMBER_PART.test(toPlainDialText(text)) ? digitsOf(text) : null;
    return { text, digits };
  });
}

/** Whether every entry that has `word` also has `other`. "(2" does not imply "(". */
export function implies(word: Word, other: Word): boolean {
  return word.text.includes(other.text) && (word.digits === null || other.digits !== null);
}
