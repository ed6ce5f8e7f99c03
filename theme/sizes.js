/** The smallest control that a gloved thumb hits reliably, in points. */
export const MIN_TOUCH_SIZE = 48

/** The font of the wordmark and the arrival heading. It lacks Δ, ′, ″ and tabular figures. */
export const BRAND_FONT_FAMILY = 'Baumans'
