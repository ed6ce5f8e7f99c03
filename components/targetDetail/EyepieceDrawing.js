import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from '../../theme/useTheme'
import AppText from '../AppText'
import EyepieceViewSVG from '../svg/EyepieceViewSVG'
import TargetGlyphSVG from '../svg/TargetGlyphSVG'

/** The target against the eyepiece's field, or its symbol when there is no telescope. */
export default function EyepieceDrawing({ detail, size }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { target, eyepieceView } = detail

  return (
    <View
      className='items-center justify-center overflow-hidden rounded-full bg-frame'
      style={{ width: size, height: size }}
    >
      {eyepieceView ? (
        <EyepieceViewSVG target={target} view={eyepieceView} size={size} colors={colors} />
      ) : (
        <TargetGlyphSVG type={target.type} size={size / 2} color={colors.muted} />
      )}
      {eyepieceView?.isEnlarged && (
        <AppText
          variant='caption'
          color='muted'
          allowFontScaling={false}
          className='absolute top-[68%]'
        >
          {t('targetDetail.enlarged')}
        </AppText>
      )}
    </View>
  )
}
