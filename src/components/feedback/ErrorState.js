import {commonStrings} from '../../constants/strings/common';
import {icons} from '../icons';
import {EmptyState} from './EmptyState';

export function ErrorState({
  title = commonStrings.errorTitle,
  message,
  onRetry,
  style,
}) {
  return (
    <EmptyState
      icon={icons.warning}
      tone="danger"
      title={title}
      message={message}
      actions={onRetry && [{label: commonStrings.tryAgain, onPress: onRetry}]}
      style={style}
    />
  );
}
