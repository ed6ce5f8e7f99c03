export default {
  discardTitle: 'Discard changes?',
  discardMessage: 'What you typed has not been saved.',
  keepEditing: 'Keep editing',
  discard: 'Discard',
  brightTitle: 'Bright screen ahead',
  brightMessage:
    'The next step is drawn by your phone and cannot be made red. Close your observing eye first.',
  continue: 'Continue',
}
