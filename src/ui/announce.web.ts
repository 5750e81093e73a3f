/** In a browser a message is a live region, which speaks by itself. */
export function announceInTurn(_text: string): void {}
