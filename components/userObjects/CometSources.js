import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { MAX_LINE_LENGTH, parseMpcLine } from '../../utils/mpcElements'
import Button from '../Button'
import CometChoiceDialog from './CometChoiceDialog'
import Notice from '../Notice'
import TextField from '../TextField'

const NOTICE_SEVERITIES = {
  noName: 'warning',
  found: 'info',
  notFound: 'warning',
  unavailable: 'warning',
}

/** The two ways to fill in a comet's elements: a lookup of `name`, or a pasted MPC line. */
export default function CometSources({ name, lookup, timeMs }) {
  const { t } = useTranslation()
  const [line, setLine] = useState('')
  const { status, matches, lookUpComet, chooseComet, cancelChoice } = lookup

  function startLookup() {
    // The keyboard would cover the answer.
    Keyboard.dismiss()
    lookUpComet(name)
  }

  function changeLine(text) {
    setLine(text)
    const comet = parseMpcLine(text)
    if (comet) chooseComet(comet)
  }

  const isLineInvalid = line.trim() !== '' && parseMpcLine(line) === null
  return (
    <>
      <Button
        label={t('userObjects.lookUp')}
        icon='cloud-download-outline'
        isBusy={status === 'loading'}
        onPress={startLookup}
      />
      {status in NOTICE_SEVERITIES && (
        <Notice severity={NOTICE_SEVERITIES[status]} message={t(`userObjects.lookup.${status}`)} />
      )}
      <TextField
        label={t('userObjects.mpcLine')}
        value={line}
        onChangeText={changeLine}
        error={isLineInvalid ? t('userObjects.mpcLineInvalid') : undefined}
        maxLength={MAX_LINE_LENGTH}
        autoCapitalize='none'
        autoCorrect={false}
      />
      {status === 'several' && (
        <CometChoiceDialog
          comets={matches}
          timeMs={timeMs}
          onChoose={chooseComet}
          onCancel={cancelChoice}
        />
      )}
    </>
  )
}
