const MESSAGE_TIMEOUT_MS = 10_000
export const IDLE_TIMEOUT_MS = 60_000
// A client with this many characters of replies unread has stopped reading.
const MAX_UNSENT_LENGTH = 64 * 1024

/**
 * Wraps an accepted socket with timeouts and a bounded write queue. `onClose` is called once, as
 * soon as either side closes. Nothing is written after that: react-native-tcp-socket would throw.
 */
export function createConnection({ socket, clock, idleTimeoutMs, onClose }) {
  let isOpen = true
  let isReceivingMessage = false
  let unsentLength = 0
  let deadlineMs = clock.getMonotonicMs() + IDLE_TIMEOUT_MS

  function markClosed() {
    if (!isOpen) return
    isOpen = false
    deadlineMs = clock.getMonotonicMs() + MESSAGE_TIMEOUT_MS
    onClose()
  }

  function destroy() {
    markClosed()
    socket.destroy()
  }

  // On Android `socket.end()` discards queued writes, so it waits for the last write callback.
  function close() {
    if (!isOpen) return
    markClosed()
    if (unsentLength === 0) socket.end()
  }

  function send(text) {
    if (!isOpen) return
    unsentLength += text.length
    if (unsentLength > MAX_UNSENT_LENGTH) {
      destroy()
      return
    }
    socket.write(text, 'utf8', () => {
      unsentLength -= text.length
      if (!isOpen && unsentLength === 0 && !socket.destroyed) socket.end()
    })
  }

  socket.on('end', close)
  socket.on('error', destroy)
  socket.on('close', markClosed)

  return {
    localAddress: socket.localAddress,
    remoteAddress: socket.remoteAddress,
    send,
    close,
    destroy,
    isOpen: () => isOpen,
    hasTimedOut: () => clock.getMonotonicMs() >= deadlineMs,

    /** Starts the message timeout, unless a message is already being received. */
    beginMessage() {
      if (isReceivingMessage || !isOpen) return
      isReceivingMessage = true
      deadlineMs = clock.getMonotonicMs() + MESSAGE_TIMEOUT_MS
    },

    /** Starts the idle timeout. */
    endMessage() {
      if (!isOpen) return
      isReceivingMessage = false
      deadlineMs = clock.getMonotonicMs() + idleTimeoutMs
    },
  }
}
