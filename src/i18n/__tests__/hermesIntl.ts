// Import this module first: it deletes the Intl APIs that Node has and Hermes lacks.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'Locale',
  'DisplayNames',
  'ListFormat',
]) {
  Reflect.deleteProperty(Intl, name);
}
