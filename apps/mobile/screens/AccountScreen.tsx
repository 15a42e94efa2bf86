import { useState } from 'react';
import { failureOf, urlOf } from '../api/client';
import { AccountGate } from '../components/AccountGate';
import { Dialog } from '../components/Dialog';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow } from '../components/Settings';
import { TextField } from '../components/TextField';
import { countOf } from '../components/wording';
import { openPage } from '../services/browser';
import { deleteAccount, sendLastWrites, signOut } from '../store/auth';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session';

const CONFIRMATION = 'DELETE';

export function AccountScreen() {
  const user = useAppSelector(selectUser);
  const [dialog, setDialog] = useState<'sign-out' | 'delete' | null>(null);
  const close = () => setDialog(null);
  const privacy = (
    <SettingsRow
      icon="shield-checkmark-outline"
      label="Privacy"
      subtitle="What we keep, and who sees it"
      onPress={() => void openPage(urlOf('/privacy'))}
    />
  );

  if (!user) {
    return (
      <Screen title="Account">
        <AccountGate hint="An account keeps your taste, plans and filters." />
        <SettingsGroup>{privacy}</SettingsGroup>
      </Screen>
    );
  }
  return (
    <Screen title="Account">
      <SettingsGroup>
        <SettingsRow icon="mail-outline" label="Email" subtitle={user.email} />
        {privacy}
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          isDestructive
          icon="log-out-outline"
          label="Sign out"
          onPress={() => setDialog('sign-out')}
        />
        <SettingsRow
          isDestructive
          icon="trash-outline"
          label="Delete my data"
          onPress={() => setDialog('delete')}
        />
      </SettingsGroup>
      {dialog === 'sign-out' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteDialog onClose={close} />}
    </Screen>
  );
}

function SignOutDialog({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [unsentCount, setUnsentCount] = useState(0);
  const [isBusy, setIsBusy] = useState(false);
  const wouldLose = unsentCount > 0;

  async function confirm() {
    setIsBusy(true);
    const count = wouldLose ? 0 : await dispatch(sendLastWrites());
    if (count === 0) return dispatch(signOut());
    setUnsentCount(count);
    setIsBusy(false);
  }

  return (
    <Dialog
      isOpen
      isDestructive={wouldLose}
      onClose={onClose}
      icon={wouldLose ? 'cloud-offline-outline' : 'log-out-outline'}
      title={wouldLose ? `Discard ${countOf(unsentCount, 'unsent change')}?` : 'Sign out?'}
      message={
        wouldLose
          ? 'The server can’t be reached. Stay signed in, and your changes are sent as soon as it can.'
          : 'Your taste and plans will be here when you sign in again.'
      }
      cancelLabel={wouldLose ? 'Stay signed in' : 'Cancel'}
      confirm={{
        label: wouldLose ? 'Discard and sign out' : 'Sign out',
        isBusy,
        onPress: () => void confirm(),
      }}
    />
  );
}

function DeleteDialog({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function confirm() {
    setIsBusy(true);
    await dispatch(deleteAccount()).then(onClose, (failure) =>
      setError(failureOf(failure).message),
    );
    setIsBusy(false);
  }

  return (
    <Dialog
      isOpen
      isDestructive
      onClose={onClose}
      icon="trash-outline"
      title="Delete your data?"
      message="Your account, reactions, taste, filters and invites are erased for good. Entries in your calendar stay."
      confirm={{
        label: 'Delete',
        isBusy,
        isDisabled: typed.trim().toUpperCase() !== CONFIRMATION,
        onPress: () => void confirm(),
      }}
    >
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChangeText={setTyped}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
