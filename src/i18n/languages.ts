import { en } from "./resources/en";
import { es } from "./resources/es";
import { fr } from "./resources/fr";
import { ptBR } from "./resources/pt-BR";
import type { Strings } from "./strings";

export interface Language {
  tag: string;
  /** Its name in itself. */
  name: string;
  strings: Strings;
}

export const LANGUAGES: Language[] = [
  { tag: "en", name: "English", strings: en },
  { tag: "es", name: "Español", strings: es },
  { tag: "fr", name: "Français", strings: fr },
  { tag: "pt-BR", name: "Português (Brasil)", strings: ptBR },
];

export const SYSTEM_LANGUAGE = "system";

function baseOf(tag: string): string {
  return tag.replace(/-.*/, "");
}

/** The saved choice, or the first of the system's languages that the app has, or English. */
export function resolveLanguage(saved: string | undefined, systemTags: string[]): string {
  for (const wanted of [saved ?? SYSTEM_LANGUAGE, ...systemTags]) {
    const language =
      LANGUAGES.find(({ tag }) => tag === wanted) ??
      LANGUAGES.find(({ tag }) => baseOf(tag) === baseOf(wanted));
    if (language) return language.tag;
  }
  return "en";
}
