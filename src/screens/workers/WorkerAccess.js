import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  ConfirmSheet,
  icons,
  MenuGroup,
  Sheet,
  showToast,
} from '../../components';
import {accessStrings as strings} from '../../constants/strings/workers';
import {formatTime} from '../../domain/dates';
import {formatLogin} from '../../domain/login';
import {useOnlineAction} from '../../hooks/useOnlineAction';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';
import {CodeCard} from './CodeCard';
import {DeactivateSheet} from './DeactivateSheet';

const CHANGES = {
  signOut: (workforce, userId) => workforce.signOutDevices(userId),
  makeAdmin: (workforce, userId) => workforce.setRole(userId, 'admin'),
  makeWorker: (workforce, userId) => workforce.setRole(userId, 'worker'),
  reactivate: (workforce, userId) => workforce.setStatus(userId, 'active'),
};

function ChangeSheet({changeName, worker, onClose}) {
  const {workforce} = useStores().office;
  const {title, message, confirm, done} = strings[changeName];
  const change = useSubmit(async () => {
    await CHANGES[changeName](workforce, worker.id);
    onClose();
    showToast(done);
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive={changeName === 'signOut'}
      title={title}
      message={message(worker.name)}
      confirmLabel={confirm}
      isLoading={change.isSubmitting}
      errorMessage={change.errorMessage}
      onConfirm={change.submit}
      onClose={onClose}
    />
  );
}

function ResetCodeSheet({resetCode: {code, expiresAt}, worker, onClose}) {
  const {title, message, shareMessage} = strings.resetCode;

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <CodeCard
        code={code}
        instructions={message(worker.name, formatTime(expiresAt))}
        shareMessage={shareMessage(code, formatLogin(worker))}
      />
    </Sheet>
  );
}

export const WorkerAccess = observer(function WorkerAccess({
  worker,
  cashHeldPesewas,
}) {
  const {workforce} = useStores().office;
  const {requireOnline} = useOnlineAction();
  const [changeName, setChangeName] = useState(null);
  const [resetCode, setResetCode] = useState(null);
  const issuing = useSubmit(
    async () => setResetCode(await workforce.issueResetCode(worker.id)),
    {showsToast: true},
  );
  const isActive = worker.status === 'active';
  const isWorker = worker.role === 'worker';
  const sheetProps = {worker, onClose: () => setChangeName(null)};

  function createItem(name, icon, overrides) {
    const {action: label, detail} = strings[name];
    const onPress = () => setChangeName(name);
    return requireOnline({label, detail, icon, onPress, ...overrides});
  }

  const items = [
    isActive &&
      isWorker &&
      createItem('resetCode', icons.key, {
        onPress: issuing.submit,
        isDisabled: issuing.isSubmitting,
      }),
    createItem('signOut', icons.momo),
    isActive && createItem(isWorker ? 'makeAdmin' : 'makeWorker', icons.user),
    isActive
      ? createItem('deactivate', icons.lock, {isDanger: true})
      : createItem('reactivate', icons.refresh),
  ];

  return (
    <>
      <MenuGroup title={strings.title} items={items.filter(Boolean)} />
      {changeName in CHANGES && (
        <ChangeSheet changeName={changeName} {...sheetProps} />
      )}
      {changeName === 'deactivate' && (
        <DeactivateSheet cashHeldPesewas={cashHeldPesewas} {...sheetProps} />
      )}
      {resetCode && (
        <ResetCodeSheet
          resetCode={resetCode}
          worker={worker}
          onClose={() => setResetCode(null)}
        />
      )}
    </>
  );
});
