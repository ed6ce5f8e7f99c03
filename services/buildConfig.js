/** Values that Expo inlines from the environment when it bundles the app. */
export const buildConfig = {
  premiumProductId: process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_ID ?? 'app.skytiller.premium',
}
