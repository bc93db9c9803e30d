export const datePickerStrings = {cancel: 'Cancel', done: 'Done'};
