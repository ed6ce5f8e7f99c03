export const ERROR_NUMBERS = {
  notImplemented: 1024,
  invalidValue: 1025,
  valueNotSet: 1026,
  invalidOperation: 1035,
  actionNotImplemented: 1036,
}

/** A request that was understood but refused. It is answered with HTTP 200 and `errorNumber`. */
export class AlpacaError extends Error {
  constructor(errorNumber, message) {
    super(message)
    this.errorNumber = errorNumber
  }
}

/** A request with a bad path, verb or parameter. It is answered with HTTP 400. */
export class BadRequestError extends Error {}

export function throwNotImplemented() {
  throw new AlpacaError(ERROR_NUMBERS.notImplemented, 'Not implemented by a push-to telescope')
}

/** Returns `value`, or throws `invalidValue` when it lies outside `[min, max]`. */
export function requireInRange(name, value, min, max) {
  if (value >= min && value <= max) return value
  throw new AlpacaError(ERROR_NUMBERS.invalidValue, `${name} ${value} is outside ${min} to ${max}`)
}

/** Returns `value`, or throws `valueNotSet` when it is null. */
export function requireSet(name, value) {
  if (value !== null) return value
  throw new AlpacaError(ERROR_NUMBERS.valueNotSet, `${name} has not been set`)
}
