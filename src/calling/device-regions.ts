import { getLocales } from "expo-localization";
import { directCall } from "./direct-call";

/** Where the phone may be. Android's locale has only the language's region, so the network helps. */
export function deviceRegions(): string[] {
  const regions = [getLocales()[0].regionCode, directCall?.networkCountry()];
  return regions.flatMap((region) => (region ? region.toUpperCase() : []));
}
