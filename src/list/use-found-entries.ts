import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { appStore } from "@/store/app-store";
import { parseQuery } from "@/search/query";
import { createSearch } from "@/search/search";

export function useFoundEntries(query: string) {
  const [directory, setDirectory] = useState(appStore.state.getState);

  // Follows the store only while in front, so a hidden list adds nothing to the cost of a save.
  useFocusEffect(
    useCallback(() => {
      setDirectory(appStore.state.getState());
      return appStore.state.subscribe(setDirectory);
    }, []),
  );

  const search = useMemo(() => createSearch(directory), [directory]);
  const found = useMemo(() => {
    const words = parseQuery(query);
    return { words, hits: search(words) };
  }, [search, query]);
  return { found, isListEmpty: directory.entries.size === 0 };
}
