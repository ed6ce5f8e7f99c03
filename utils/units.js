export const ARCMIN_PER_DEGREE = 60
export const ARCSEC_PER_ARCMIN = 60
export const DEGREES_PER_HOUR = 15
export const MS_PER_MINUTE = 60 * 1000
export const MS_PER_HOUR = 60 * MS_PER_MINUTE
export const MS_PER_DAY = 24 * MS_PER_HOUR
export const MS_PER_SIDEREAL_DAY = 86_164_091
export const DAYS_PER_YEAR = 365.25
