import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import common from './en/common'

const i18n = createInstance()

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { common } },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text as text, so HTML escaping would only corrupt it.
  interpolation: { escapeValue: false },
})

export default i18n
