import { isBelowConnectionLimit } from '../clientList'
import { IDLE_TIMEOUT_MS } from '../connection'
import { createPositionReader } from '../positionReader'
import { guardAgainstWebRequests } from '../webRequestGuard'
import { ACK, executeLx200Command } from './lx200Commands'

const MAX_COMMAND_LENGTH = 64

/** Splits text into commands. Between commands only `:` and ACK count; inside one, `:` is data. */
function createCommandReader(connection, onCommand) {
  let partialCommand = null

  function finishCommand(command) {
    partialCommand = null
    connection.endMessage()
    onCommand(command)
  }

  return (text) => {
    for (let index = 0; index < text.length && connection.isOpen(); index++) {
      const character = text[index]
      if (partialCommand === null) {
        if (character === ':') partialCommand = ''
        else if (character === ACK) finishCommand(ACK)
      } else if (character === '#') {
        finishCommand(partialCommand)
      } else if (partialCommand.length < MAX_COMMAND_LENGTH) {
        partialCommand += character
      } else {
        connection.close()
      }
    }
    if (partialCommand !== null) connection.beginMessage()
  }
}

/** The Meade LX200 protocol, for `startServer`. `getEpoch` returns `jnow` or `j2000`. */
export function createLx200Protocol({ telescope, clock, getEpoch, onCommand }) {
  // This outlives a connection, because SkySafari sends `:Sr`, `:Sd` and `:MS#` on three.
  function createClientState() {
    const positionReader = createPositionReader(() => telescope.getPosition(getEpoch()), clock)
    return { positionReader, raDeg: null, decDeg: null, isHighPrecision: true }
  }

  function openSession(connection, client) {
    const context = { telescope, getEpoch, client, hasPolled: false }
    const readCommands = createCommandReader(connection, (command) => {
      onCommand(command === ACK ? 'ACK' : `:${command}#`)
      const reply = executeLx200Command(command, context)
      if (reply) connection.send(reply)
    })
    return { receive: guardAgainstWebRequests(connection, readCommands) }
  }

  return {
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    hasCapacity: isBelowConnectionLimit,
    createClientState,
    openSession,
  }
}
