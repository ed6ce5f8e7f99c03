import i18n from '../localization/i18n'

/** Logs each missing localization key as an error, which also fails a browser test. */
export function reportMissingKeys() {
  i18n.options.saveMissing = true
  i18n.on('missingKey', (_languages, _namespace, key) => {
    // A Trans element without a key looks up its `defaults` sentence, which is already translated.
    if (!key.includes(' ')) console.error(`Missing localization key: ${key}`)
  })
}
