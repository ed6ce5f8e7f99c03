export default {
  discardTitle: 'Discard changes?',
  discardMessage: 'What you typed has not been saved.',
  keepEditing: 'Keep editing',
  discard: 'Discard',
  brightTitle: 'Bright screen ahead',
  brightMessage:
    'The next step is drawn by your phone and cannot be made red. Close your observing eye first.',
  continue: 'Continue',
  keypad: 'Keypad',
  keys: {
    erase: 'Erase',
    hide: 'Hide keypad',
    left: 'Cursor left',
    right: 'Cursor right',
    letters: 'ABC',
    symbols: '123',
    newline: 'New line',
    shift: 'Shift',
    space: 'space',
    system: 'Use the phone’s keyboard',
  },
}
