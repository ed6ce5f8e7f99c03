/** Runs in the page. Makes a storage method throw for the app's keys, and returns the undo. */
export function injectStorageFailure(methodName) {
  const method = Storage.prototype[methodName]
  Storage.prototype[methodName] = function (key, ...values) {
    if (key.startsWith('skytiller/')) throw new Error(`${methodName} failed for ${key}`)
    return method.call(this, key, ...values)
  }
  return () => {
    Storage.prototype[methodName] = method
  }
}
