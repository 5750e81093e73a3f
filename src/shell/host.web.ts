/** expo-sqlite's worker does not recover from a failed start, so the page starts over. */
export function retryLoad(): void {
  location.reload();
}

export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
