/** Values that Expo inlines from the environment when it bundles the app. */
export const buildConfig = {
  cometElementsUrl: process.env.EXPO_PUBLIC_COMET_ELEMENTS_URL,
  premiumProductId: process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_ID ?? 'app.skytiller.premium',
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  diagnosticsUrl: process.env.EXPO_PUBLIC_DIAGNOSTICS_URL,
}
