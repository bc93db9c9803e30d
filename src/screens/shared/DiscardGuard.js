import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {ConfirmSheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';

export const DISCARD_QUESTION = {
  title: commonStrings.discardTitle,
  message: commonStrings.discardMessage,
  confirmLabel: commonStrings.discard,
  cancelLabel: commonStrings.keepEditing,
  isDestructive: true,
};

/** Asks before an edited form is left by the header, Android's back button or the iOS swipe. */
export function DiscardGuard({form}) {
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({data}) => {
    if (form.canLeave()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      {...DISCARD_QUESTION}
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={discardChanges}
    />
  );
}
