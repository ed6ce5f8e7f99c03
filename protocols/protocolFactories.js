import { createAlpacaProtocol } from './alpaca/alpacaProtocol'
import { createIndiProtocol } from './indi/indiProtocol'
import { createLx200Protocol } from './lx200/lx200Protocol'

/** By server name. Each takes `{ telescope, clock, getEpoch, onCommand }`. */
export const PROTOCOL_FACTORIES = {
  lx200: createLx200Protocol,
  alpaca: createAlpacaProtocol,
  indi: createIndiProtocol,
}
