import type { PropsWithChildren } from 'react';
import { signIn } from '../store/auth';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadAccount } from '../store/queue';
import { selectIsSignedIn } from '../store/session';
import { EmptyState } from './EmptyState';
import { Loadable } from './Loadable';

interface Props extends PropsWithChildren {
  /** What a guest would gain by signing in. */
  hint: string;
}

/** Shows its children once the person is signed in and their records are on the phone. */
export function AccountGate({ hint, children }: Props) {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isLoaded = useAppSelector((state) => state.account.isLoaded);
  const failure = useAppSelector((state) => state.account.failure);
  if (!isSignedIn) {
    const action = { label: 'Sign in', onPress: () => void dispatch(signIn()) };
    return (
      <EmptyState icon="person-circle-outline" title="Sign in first" hint={hint} action={action} />
    );
  }
  return (
    <Loadable data={isLoaded || null} error={failure} onRetry={() => void dispatch(loadAccount())}>
      {() => children}
    </Loadable>
  );
}
