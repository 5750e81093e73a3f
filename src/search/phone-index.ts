import type { SpeedDial } from "@/model/records";
import { remembered } from "@/model/remembered";
import { otherFormsOf, readingsOf, type Reading } from "./number-forms";
import type { NumberTerm } from "./query";

interface Listing {
  place: number;
  national: string;
}

/** By the first digits of the national number. */
type Areas = Map<string, Listing[]>;

type PhoneIndex = Map<Reading["plan"], Areas>;

const AREA_LENGTH = 3;

const indexes = new WeakMap<readonly SpeedDial[], PhoneIndex>();

function indexPhones(entries: readonly SpeedDial[]): PhoneIndex {
  const index: PhoneIndex = new Map();
  for (const [place, entry] of entries.entries()) {
    for (const { plan, national } of readingsOf(entry)) {
      const areas = remembered(index, plan, (): Areas => new Map());
      remembered(areas, national.slice(0, AREA_LENGTH), (): Listing[] => []).push({
        place,
        national,
      });
    }
  }
  return index;
}

function startingWith(areas: Areas, start: string): number[] {
  const area = start.slice(0, AREA_LENGTH);
  const keys = area.length < AREA_LENGTH ? [...areas.keys()] : [area];
  return keys
    .filter((key) => key.startsWith(area))
    .flatMap((key) => areas.get(key)?.filter(({ national }) => national.startsWith(start)) ?? [])
    .map(({ place }) => place);
}

/** The places whose phone is the typed number in another form. */
export function findOtherForms(entries: readonly SpeedDial[], term: NumberTerm): number[] {
  const startsIn = otherFormsOf(term);
  return [...remembered(indexes, entries, indexPhones)].flatMap(([plan, areas]) =>
    startsIn(plan).flatMap((start) => startingWith(areas, start)),
  );
}
