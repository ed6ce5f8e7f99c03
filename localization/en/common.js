import align from './align'
import camera from './camera'
import catalog from './catalog'
import connections from './connections'
import firstRun from './firstRun'
import forms from './forms'
import general from './general'
import guide from './guide'
import input from './input'
import log from './log'
import navigation from './navigation'
import premium from './premium'
import settings from './settings'
import storage from './storage'
import targetDetail from './targetDetail'
import telescopes from './telescopes'
import tonight from './tonight'
import userObjects from './userObjects'

export default {
  align,
  camera,
  catalog,
  connections,
  firstRun,
  forms,
  general,
  guide,
  input,
  log,
  navigation,
  premium,
  settings,
  storage,
  targetDetail,
  telescopes,
  tonight,
  userObjects,
}
