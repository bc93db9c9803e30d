import {observer} from 'mobx-react-lite';
import {Button} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {useOnlineAction} from '../../hooks/useOnlineAction';

export const OnlineButton = observer(function OnlineButton(buttonProps) {
  const {isOnline} = useOnlineAction();

  if (isOnline) {
    return <Button {...buttonProps} />;
  }
  return (
    <Button
      {...buttonProps}
      label={commonStrings.withNeedsInternet(buttonProps.label)}
      isDisabled
    />
  );
});
