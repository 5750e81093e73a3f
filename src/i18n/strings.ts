import type { en } from "./resources/en";

type English = typeof en;

/** A language's strings: every English key, and any further plural forms that it needs. */
export type Strings = {
  [Group in keyof English]: Record<keyof English[Group], string> &
    Partial<Record<`${string}_${Intl.LDMLPluralRule}`, string>>;
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
