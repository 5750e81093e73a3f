import { parseQuery } from "./query";

export function findAll(search, query) {
  const hunt = search.start(parseQuery(query));
  while (hunt.lookFurther());
  return hunt.found().places;
}
