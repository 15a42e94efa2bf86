import { useCallback } from 'react';
import { signIn } from '../store/auth';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/session';

/** Runs an action that stores data. For a guest, sign-in opens first and the action follows it. */
export function useRequireSignIn(): (action: () => void) => void {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return useCallback(
    (action) => {
      if (isSignedIn) action();
      else void dispatch(signIn()).then((didSignIn) => didSignIn && action());
    },
    [dispatch, isSignedIn],
  );
}
