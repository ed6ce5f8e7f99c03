import * as fc from 'fast-check'
import { applyTextEdit, isSentenceStart } from '../../utils/textEditing'

/** Applies `edit` to text in which `|` marks the caret, or both ends of the selection. */
function editMarkedText(markedText, edit, maxLength) {
  const [before, ...rest] = markedText.split('|')
  const text = [before, ...rest].join('')
  const selection = { start: before.length, end: text.length - rest.at(-1).length }
  const edited = applyTextEdit({ text, selection, maxLength }, edit)
  return `${edited.text.slice(0, edited.caretIndex)}|${edited.text.slice(edited.caretIndex)}`
}

test.each([
  ['insert', 'M|1', 'M3|1'],
  ['insert', 'M|42|', 'M3|'],
  ['erase', 'M3|1', 'M|1'],
  ['erase', '|M31', '|M31'],
  ['erase', 'M|31|', 'M|'],
  ['erase', 'Wow 🔭|', 'Wow |'],
  ['eraseWord', 'faint dust |lane', 'faint |lane'],
  ['left', '🔭|', '|🔭'],
  ['left', '|M', '|M'],
  ['right', '|🔭', '🔭|'],
  ['right', 'M|', 'M|'],
])('%s turns %s into %s', (type, markedText, expected) => {
  expect(editMarkedText(markedText, { type, text: '3' })).toBe(expected)
})

test('an insertion past maxLength leaves the text as it is', () => {
  expect(editMarkedText('M|31', { type: 'insert', text: '1' }, 3)).toBe('M|31')
})

test('a selection that lies beyond a shortened text moves to its end', () => {
  const field = { text: 'M', selection: { start: 5, end: 7 } }
  expect(applyTextEdit(field, { type: 'insert', text: '1' })).toEqual({ text: 'M1', caretIndex: 2 })
})

test('no sequence of edits splits a character', () => {
  const editType = fc.constantFrom('insert', 'erase', 'eraseWord', 'left', 'right')
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.array(editType), (initialText, editTypes) => {
      let field = { text: initialText }
      for (const type of editTypes) {
        const { text, caretIndex } = applyTextEdit(field, { type, text: 'a' })
        field = { text, selection: { start: caretIndex, end: caretIndex } }
      }
      expect(field.text.isWellFormed()).toBe(true)
    })
  )
})

test.each([
  ['', true],
  ['Faint. ', true],
  ['Faint\n', true],
  ['Faint ', false],
  ['mag 8.', false],
])('after %j a sentence starts: %s', (text, expected) => {
  expect(isSentenceStart(text)).toBe(expected)
})
