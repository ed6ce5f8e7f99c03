import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getTargetRaDec } from '../../sky/targetPosition'
import { formatTargetSize, formatTargetSummary, joinDetails } from '../../sky/targetSummary'
import { useTheme } from '../../theme/useTheme'
import { formatDeclination, formatRightAscension } from '../../utils/formatAngles'
import AppText from '../AppText'
import EyepieceViewSVG from '../svg/EyepieceViewSVG'
import TargetGlyphSVG from '../svg/TargetGlyphSVG'

/** The target's identity, coordinates and size under `heading`, beside its eyepiece drawing. */
export default function TargetOverview({ detail, heading, drawingSize }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { target, site, timeMs, eyepieceView } = detail
  const { raDeg, decDeg } = getTargetRaDec(target, site, timeMs)
  const fitText = eyepieceView
    ? t(`targetDetail.fits.${eyepieceView.fit}`, { fovArcmin: eyepieceView.fovArcmin })
    : t('targetDetail.fits.noTelescope')

  return (
    <View className='flex-row items-center gap-3'>
      <View className='flex-1'>
        {heading && (
          <AppText role='heading' variant='title'>
            {heading}
          </AppText>
        )}
        <AppText variant={heading ? 'detail' : 'heading'} color={heading ? 'muted' : 'foreground'}>
          {formatTargetSummary(t, target, timeMs)}
        </AppText>
        <AppText variant='detail' color='muted'>
          {`${formatRightAscension(raDeg)}  ${formatDeclination(decDeg)}`}
        </AppText>
        <AppText variant='detail'>
          {joinDetails([formatTargetSize(target, timeMs), fitText])}
        </AppText>
      </View>
      {eyepieceView ? (
        <View className='overflow-hidden rounded-full'>
          <EyepieceViewSVG target={target} view={eyepieceView} size={drawingSize} colors={colors} />
        </View>
      ) : (
        <TargetGlyphSVG type={target.type} size={56} color={colors.muted} />
      )}
    </View>
  )
}
