const TYPED_IN_AN_EMERGENCY = ["112", "911", "999", "000"];
const EMERGENCY_NUMBERS = [...TYPED_IN_AN_EMERGENCY, "110", "118", "119"];

/** Android lets only the system dialer place these. */
export function isEmergencyNumber(digits: string): boolean {
  return EMERGENCY_NUMBERS.includes(digits);
}

/** Someone who types this code may mean the number itself. */
export function isEmergencyCode(code: string): boolean {
  return TYPED_IN_AN_EMERGENCY.includes(code);
}
