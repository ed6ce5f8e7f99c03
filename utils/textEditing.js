// Code points, so that an emoji from the system keyboard is never split.
function getLastCharacterLength(text) {
  return Array.from(text.slice(-2)).at(-1)?.length ?? 0
}

function getFirstCharacterLength(text) {
  return Array.from(text.slice(0, 2))[0]?.length ?? 0
}

function joinAtCaret(before, after) {
  return { text: before + after, caretIndex: before.length }
}

/**
 * Applies one keypad `edit` to `text` and returns `{ text, caretIndex }`. `edit.type` is `insert`
 * (with `edit.text`), `erase`, `eraseWord`, `left` or `right`. With no `selection`, the caret is
 * at the end.
 */
export function applyTextEdit({ text, selection, maxLength = Infinity }, edit) {
  const start = Math.min(selection?.start ?? Infinity, text.length)
  const end = Math.min(selection?.end ?? Infinity, text.length)
  const before = text.slice(0, start)
  const after = text.slice(end)
  const hasSelection = end > start
  const previousIndex = hasSelection ? start : start - getLastCharacterLength(before)

  switch (edit.type) {
    case 'insert': {
      const edited = joinAtCaret(before + edit.text, after)
      return edited.text.length > maxLength ? { text, caretIndex: end } : edited
    }
    case 'erase':
      return joinAtCaret(text.slice(0, previousIndex), after)
    case 'eraseWord':
      return joinAtCaret(hasSelection ? before : before.trimEnd().replace(/\S+$/, ''), after)
    case 'left':
      return { text, caretIndex: previousIndex }
    case 'right':
      return { text, caretIndex: hasSelection ? end : end + getFirstCharacterLength(after) }
    default:
      throw new Error(`Unknown edit type: ${edit.type}`)
  }
}

/** Returns whether a letter typed after `textBeforeCaret` starts a sentence. */
export function isSentenceStart(textBeforeCaret) {
  return /(^|\n|[.!?] ) *$/.test(textBeforeCaret)
}
