import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

const TAG = 'skytiller'

// Android rejects both calls while there is no Activity, and so no screen to keep awake.
function ignoreError() {}

function deactivate() {
  deactivateKeepAwake(TAG).catch(ignoreError)
}

export const keepAwake = {
  deactivate,

  activate() {
    // A tag left by a destroyed Activity would stop the flag from being set on the new one.
    deactivate()
    activateKeepAwakeAsync(TAG).catch(ignoreError)
  },
}
