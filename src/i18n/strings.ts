import type { en } from "./resources/en";

/** Every English key, and any further plural forms that a language needs. */
export type Translated<English> = {
  [Group in keyof English]: Record<keyof English[Group], string> &
    Partial<Record<`${string}_${Intl.LDMLPluralRule}`, string>>;
};

export type Strings = Translated<typeof en>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
