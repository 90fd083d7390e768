import { createInstance } from "i18next";
import { currentLocale } from "../state/preferences";

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  resources: {},
  fallbackLng: "en",
  keySeparator: false,
  showSupportNotice: false,
  // Users' text is shown as text, never as markup.
  interpolation: { escapeValue: false },
});

type Singular = `${string}_one`;
export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/**
 * Declares a module's strings and returns its `t`, whose keys tsc checks. `{{name}}` takes a value,
 * and `key_one` is the English singular for `count`. Screens remount when the language changes, so
 * `t` needs no hook, but it must not be called at the top level of a file.
 */
export function defineStrings<English extends Record<string, string>>(
  namespace: string,
  strings: { en: English; vi: Record<Exclude<keyof English, Singular>, string> },
): Translate<Exclude<keyof English & string, Singular>> {
  i18n.addResourceBundle("en", namespace, strings.en);
  i18n.addResourceBundle("vi", namespace, strings.vi);
  // A lookup is many times quicker than i18next, and most strings take no values.
  const plain = (key: string): string => (strings[currentLocale()] as English)[key] ?? key;
  return (key, values) =>
    !values
      ? plain(key)
      : i18n.t(key as string, {
          ns: namespace,
          lng: currentLocale(),
          count: typeof values?.count === "number" ? values.count : undefined,
          replace: values,
        });
}
