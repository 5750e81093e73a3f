/** Browsers have no key haptics. */
export function playHaptic(_name: "key" | "call"): void {}
