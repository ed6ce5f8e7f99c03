import i18n from '../localization/i18n'

/** Logs each missing localization key as an error, which also fails a browser test. */
export function reportMissingKeys() {
  i18n.options.saveMissing = true
  i18n.on('missingKey', (_languages, _namespace, key) => {
    console.error(`Missing localization key: ${key}`)
  })
}
