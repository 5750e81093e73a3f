import { loadDirectory } from "./startup";

export function retryLoad(): void {
  void loadDirectory();
}

/** Only a web page has a language of its own to declare. */
export function declareLanguage(_tag: string): void {}
