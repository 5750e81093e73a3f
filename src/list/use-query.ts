import { useState } from "react";
import type { Directory } from "@/store/directory";

/** The search text. It ends when an entry is added, which it could otherwise hide. */
export function useQuery(entries: Directory["entries"]): [string, (query: string) => void] {
  const [query, setQuery] = useState("");
  const [known, setKnown] = useState(entries);
  if (known !== entries) {
    setKnown(entries);
    if (query !== "" && [...entries.keys()].some((id) => !known.has(id))) setQuery("");
  }
  return [query, setQuery];
}
