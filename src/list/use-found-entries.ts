import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { inListOrder } from "@/model/code-index";
import type { SpeedDial } from "@/model/records";
import { parseQuery, type Term } from "@/search/query";
import { createSearch, type Search } from "@/search/search";
import { appStore } from "@/store/app-store";
import type { Directory } from "@/store/directory";

interface Results {
  terms: Term[];
  entries: readonly SpeedDial[];
  /** False while a long list is still being read, and more may be found. */
  isComplete: boolean;
}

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

/** Prepares the search between frames. It gives a new `find` whenever that can find more. */
function usePreparation(search: Search, isAwaited: boolean): Pick<Search, "find"> {
  const [progress, setProgress] = useState({ search, find: search.find });
  useFocusEffect(
    useCallback(() => {
      let timer = setTimeout(function step() {
        const work = search.prepareMore();
        if (work === "read" && isAwaited) setProgress({ search, find: search.find });
        if (work !== null) timer = setTimeout(step);
      });
      return () => clearTimeout(timer);
    }, [search, isAwaited]),
  );
  return progress.search === search ? progress : search;
}

export function useFoundEntries(directory: Directory, query: string): Results {
  const search = useMemo(() => createSearch(directory), [directory]);
  const terms = useMemo(() => parseQuery(query), [query]);
  const prepared = usePreparation(search, terms.length > 0);
  return useMemo(() => {
    const all = inListOrder(directory.index);
    if (terms.length === 0) return { terms, entries: all, isComplete: true };
    const { places, isComplete } = prepared.find(terms);
    const entries = places.map((place) => all[place]).filter((entry) => entry !== undefined);
    return { terms, entries, isComplete };
  }, [directory, prepared, terms]);
}
