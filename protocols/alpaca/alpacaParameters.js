import { parsePlainDecimal } from '../../utils/parseNumber'
import { BadRequestError } from './alpacaErrors'

const MAX_UINT32 = 2 ** 32 - 1
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)?$/

// Each type returns the parsed value, or undefined when the text is not of that type.
const PARAMETER_PARSERS = {
  text: (text) => text,
  boolean: (text) => (/^(true|false)$/i.test(text) ? /^t/i.test(text) : undefined),
  integer: (text) => (/^[+-]?\d+$/.test(text) ? Number(text) : undefined),
  decimal: parsePlainDecimal,
  date: (text) => (ISO_DATE_PATTERN.test(text) ? text : undefined),
  id: (text) => (/^\d+$/.test(text) && Number(text) <= MAX_UINT32 ? Number(text) : undefined),
}

/**
 * Reads the parameters of one request. Alpaca takes them from the query of a GET, with names in any
 * case, and from the form body of a PUT, with names in exact case.
 */
export function createParameterReader({ method, query, body }) {
  const normalizeName = (name) => (method === 'GET' ? name.toLowerCase() : name)
  const textsByName = new Map()
  for (const [name, text] of new URLSearchParams(method === 'GET' ? query : body)) {
    textsByName.set(normalizeName(name), text.trim())
  }

  function readParameter(name, type) {
    const text = textsByName.get(normalizeName(name))
    if (text === undefined) throw new BadRequestError(`Parameter ${name} is missing`)
    const value = PARAMETER_PARSERS[type](text)
    if (value === undefined) throw new BadRequestError(`Parameter ${name} is not a valid ${type}`)
    return value
  }

  return {
    /** Returns ClientID or ClientTransactionID, which is 0 when absent. */
    readId: (name) => (textsByName.has(normalizeName(name)) ? readParameter(name, 'id') : 0),

    /** Returns the value of each required parameter in `typesByName`. */
    readRequired: (typesByName) =>
      Object.fromEntries(
        Object.entries(typesByName).map(([name, type]) => [name, readParameter(name, type)])
      ),
  }
}
