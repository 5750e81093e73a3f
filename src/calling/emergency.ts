import { deviceRegions } from "./device-regions";
import table from "./emergency-numbers.json";

const EVERYWHERE = ["112", "911", "999", "000"];
// Android keeps these for its own dialer too, when the phone has no SIM.
const RESERVED = ["110", "118", "119"];
const REGIONS_BY_NUMBER: Record<string, string> = table.regionsByNumber;

/** Someone who types this code, where the phone is, may mean the number itself. */
export function isEmergencyCode(code: string): boolean {
  if (EVERYWHERE.includes(code)) return true;
  const regions = REGIONS_BY_NUMBER[code]?.split(" ");
  return regions !== undefined && deviceRegions().some((region) => regions.includes(region));
}

/** Android lets only the system dialer place these. */
export function needsSystemDialer(digits: string): boolean {
  return RESERVED.includes(digits) || isEmergencyCode(digits);
}
