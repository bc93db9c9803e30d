import {commonStrings} from '../../constants/strings/common';
import {Button} from '../controls/Button';
import {Notice} from '../feedback/Notice';
import {Sheet} from './Sheet';

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  isDestructive,
  isLoading,
  isDisabled,
  errorMessage,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }>
      {children}
      <Notice tone="danger" message={errorMessage} />
    </Sheet>
  );
}
