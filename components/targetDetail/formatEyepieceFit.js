/** Says whether the target fits the field. `eyepieceView` is null when there is no telescope. */
export function formatEyepieceFit(t, eyepieceView) {
  if (!eyepieceView) return t('targetDetail.fits.noTelescope')
  return t(`targetDetail.fits.${eyepieceView.fit}`, { fovArcmin: eyepieceView.fovArcmin })
}
