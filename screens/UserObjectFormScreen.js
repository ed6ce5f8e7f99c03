import { useTranslation } from 'react-i18next'
import CometSources from '../components/userObjects/CometSources'
import DiscardDialog from '../components/DiscardDialog'
import EditorPage from '../components/EditorPage'
import FormTextField from '../components/FormTextField'
import OrbitFields from '../components/userObjects/OrbitFields'
import Page from '../components/Page'
import PositionFields from '../components/userObjects/PositionFields'
import PremiumPrompt from '../components/PremiumPrompt'
import ScrollArea from '../components/ScrollArea'
import SegmentedControl from '../components/SegmentedControl'
import { useCometLookup } from '../hooks/useCometLookup'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { useRuntime } from '../hooks/useRuntime'
import { useUserObjectForm } from '../hooks/useUserObjectForm'

const KINDS = ['custom', 'comet']
const PREMIUM_FEATURE = 'unlimitedUserObjects'

/** Adds or edits one of the user's own targets: a fixed position or a comet. */
export default function UserObjectFormScreen({ navigation, route }) {
  const { t } = useTranslation()
  const openScreen = useOpenScreen()
  const { observer } = useRuntime()
  const form = useUserObjectForm(route.params ?? {})
  const lookup = useCometLookup(form.fillComet)
  const { control, values, savedUserObject } = form

  if (form.isLocked) {
    return (
      <Page title={t('userObjects.add')} onBack={navigation.goBack}>
        <ScrollArea className='w-full max-w-lg grow justify-center self-center p-3'>
          <PremiumPrompt
            feature={PREMIUM_FEATURE}
            onOpenPaywall={() => openScreen('Paywall', { feature: PREMIUM_FEATURE })}
          />
        </ScrollArea>
        {/* Premium can lapse while the form has unsaved input. */}
        <DiscardDialog {...form.discardDialogProps} />
      </Page>
    )
  }

  const isComet = values.kind === 'comet'
  const deletion = savedUserObject && {
    title: t('userObjects.deleteTitle', { name: savedUserObject.name }),
    message: t('userObjects.deleteMessage'),
    onConfirm: form.deleteTarget,
  }
  const identityFields = (
    <>
      {!savedUserObject && (
        <SegmentedControl
          label={t('userObjects.kind')}
          options={KINDS.map((value) => ({ value, label: t(`userObjects.kinds.${value}`) }))}
          value={values.kind}
          onChange={form.changeKind}
        />
      )}
      <FormTextField
        control={control}
        name='name'
        label={t('userObjects.fields.name')}
        placeholder={t(`userObjects.namePlaceholders.${values.kind}`)}
        autoCorrect={false}
      />
      {isComet && <CometSources name={values.name} lookup={lookup} timeMs={observer.getTimeMs()} />}
    </>
  )

  return (
    <EditorPage
      title={t(savedUserObject ? 'userObjects.edit' : 'userObjects.add')}
      firstColumn={identityFields}
      secondColumn={
        isComet ? (
          <OrbitFields control={control} />
        ) : (
          <PositionFields control={control} values={values} />
        )
      }
      deletion={deletion}
      discardDialogProps={form.discardDialogProps}
      onSave={form.saveTarget}
      onBack={navigation.goBack}
    />
  )
}
