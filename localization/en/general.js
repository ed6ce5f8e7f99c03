export default {
  back: 'Back',
  busy: 'Working',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
}
