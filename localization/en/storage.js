export default {
  loadFailedTitle: 'Your data could not be read',
  loadFailedMessage:
    'Nothing has been erased. Try again, and restart your phone if it still fails.',
  dismiss: 'Dismiss',
  problems: {
    failedWrite: 'Changes not saved yet. Is your phone full?',
    damaged_one: 'One saved item was damaged and has been set aside. Everything else is intact.',
    damaged_other:
      '{{count}} saved items were damaged and have been set aside. Everything else is intact.',
    newer_one: 'One saved item is from a newer Skytiller. Update the app to see or change it.',
    newer_other:
      '{{count}} saved items are from a newer Skytiller. Update the app to see or change them.',
  },
}
