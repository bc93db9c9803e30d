import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {ConfirmSheet} from '../../components';
import {DISCARD_QUESTION} from './DiscardGuard';

/**
 * A ConfirmSheet that submits form, and asks before it closes with edits.
 * The question replaces the sheet's content, since iOS shows one modal at a time.
 */
export function FormSheet({form, isOpen, onClose, ...sheetProps}) {
  const {isDirty} = useFormState({control: form.control});
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function discardChanges() {
    setIsAskingToDiscard(false);
    form.reset();
    onClose();
  }

  if (isAskingToDiscard) {
    return (
      <ConfirmSheet
        {...DISCARD_QUESTION}
        isOpen={isOpen}
        onClose={() => setIsAskingToDiscard(false)}
        onConfirm={discardChanges}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen={isOpen}
      isLoading={form.isSaving}
      errorMessage={form.errorMessage}
      onConfirm={form.submit}
      onClose={isDirty ? () => setIsAskingToDiscard(true) : onClose}
    />
  );
}
