/** Only the browser build takes a keyboard's digits: on a phone they would need native code. */
export function useHardwareKeys(): void {}
