import { useTranslation } from 'react-i18next'
import EditorPage from '../components/EditorPage'
import FormTextField from '../components/FormTextField'
import Notice from '../components/Notice'
import ObservationTelescopeControl from '../components/log/ObservationTelescopeControl'
import ObservationTimeFields from '../components/log/ObservationTimeFields'
import SeeingControl from '../components/log/SeeingControl'
import TargetPicker from '../components/log/TargetPicker'
import { useAppStore } from '../hooks/useAppStore'
import { useObservationForm } from '../hooks/useObservationForm'
import { useRuntime } from '../hooks/useRuntime'
import { useTarget } from '../hooks/useTarget'
import { MAX_NOTES_LENGTH } from '../utils/observationSchema'

// The character count appears only as the limit comes near.
const NOTES_COUNT_THRESHOLD = 0.8 * MAX_NOTES_LENGTH

/** Creates or edits a log entry. With a `targetId`, it opens complete and ready to save. */
export default function ObservationFormScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { searchTargets } = useRuntime().targets
  const telescopes = useAppStore('telescopes', (state) => state.telescopes)
  const form = useObservationForm(route.params ?? {})
  const { control, values, changeValues } = form
  const target = useTarget(values.targetId)

  const notesLength = values.notes.length
  const deletion = form.isSaved && {
    title: t('log.deleteTitle'),
    message: t('log.deleteMessage'),
    onConfirm: form.deleteObservation,
  }
  const targetAndNotesFields = (
    <>
      {form.isDraft && <Notice severity='info' message={t('log.draftRestored')} />}
      <TargetPicker
        name={values.targetName}
        target={target}
        timeMs={values.observedAt}
        error={form.errors.targetId?.message}
        searchTargets={searchTargets}
        onChange={(chosen) =>
          changeValues({ targetId: chosen?.id ?? null, targetName: chosen?.name ?? null })
        }
      />
      <FormTextField
        control={control}
        name='notes'
        label={t('log.notes')}
        placeholder={t('log.notesPlaceholder')}
        hint={
          notesLength > NOTES_COUNT_THRESHOLD
            ? t('log.notesLength', { length: notesLength, maxLength: MAX_NOTES_LENGTH })
            : undefined
        }
        multiline
      />
    </>
  )
  const conditionFields = (
    <>
      <SeeingControl value={values.seeing} onChange={(seeing) => changeValues({ seeing })} />
      <ObservationTimeFields control={control} onStep={form.stepTime} />
      <ObservationTelescopeControl
        telescope={{ id: values.telescopeId, name: values.telescopeName }}
        telescopes={telescopes}
        onChange={({ id, name }) => changeValues({ telescopeId: id, telescopeName: name })}
      />
    </>
  )

  return (
    <EditorPage
      title={t(form.isSaved ? 'log.edit' : 'log.new')}
      firstColumn={targetAndNotesFields}
      secondColumn={conditionFields}
      deletion={deletion}
      discardDialogProps={form.discardDialogProps}
      onSave={form.saveObservation}
      onBack={navigation.goBack}
    />
  )
}
