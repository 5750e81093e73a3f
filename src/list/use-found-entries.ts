import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { inListOrder } from "@/model/code-index";
import type { SpeedDial } from "@/model/records";
import { parseQuery, type Term } from "@/search/query";
import { createSearch, type Found, type Search } from "@/search/search";
import { appStore } from "@/store/app-store";
import type { Directory } from "@/store/directory";
import { betweenFrames } from "./between-frames";

interface Results {
  terms: Term[];
  entries: readonly SpeedDial[];
  /** False while a long list is still being read, and more may be found. */
  isComplete: boolean;
}

// Drawing more results after every piece would cost more than finding them.
const REPORT_EVERY = 100;

/** Follows the store only while in front, and only for entries and notes: a draft changes nothing. */
export function useListedDirectory(): Directory {
  const [directory, setDirectory] = useState(appStore.state.getState);
  useFocusEffect(
    useCallback(() => {
      function follow(next: Directory): void {
        setDirectory((shown) =>
          shown.index === next.index && shown.notes === next.notes ? shown : next,
        );
      }
      follow(appStore.state.getState());
      return appStore.state.subscribe(follow);
    }, []),
  );
  return directory;
}

/** Carries a hunt on between frames, and then prepares for the next ones. */
function useFound(search: Search, terms: Term[]): Found | null {
  const begun = useMemo(() => {
    const hunt = terms.length > 0 ? search.start(terms) : null;
    return { hunt, found: hunt?.found() ?? null };
  }, [search, terms]);
  const [progress, setProgress] = useState(begun);
  const { hunt, found } = progress.hunt === begun.hunt ? progress : begun;
  useFocusEffect(
    useCallback(() => {
      if (!hunt || !found || found.isComplete) return betweenFrames(search.prepareMore);
      const reportAt = performance.now() + REPORT_EVERY;
      return betweenFrames(() => {
        if (hunt.lookFurther() && performance.now() < reportAt) return true;
        const next = hunt.found();
        if (!next.isComplete && next.places.length === found.places.length) return true;
        setProgress({ hunt, found: next });
        return false;
      });
    }, [search, hunt, found]),
  );
  return found;
}

export function useFoundEntries(directory: Directory, query: string): Results {
  const search = useMemo(() => createSearch(directory), [directory]);
  const terms = useMemo(() => parseQuery(query), [query]);
  const found = useFound(search, terms);
  return useMemo(() => {
    const all = inListOrder(directory.index);
    if (!found) return { terms, entries: all, isComplete: true };
    const entries = found.places.map((place) => all[place]).filter((entry) => entry !== undefined);
    return { terms, entries, isComplete: found.isComplete };
  }, [directory, found, terms]);
}
