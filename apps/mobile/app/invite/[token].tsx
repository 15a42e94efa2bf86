import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { inviteReceived, selectIsSignedIn } from '../../store/session';

/** Keeps the token for sign-up. Someone who is signed in has no use for it. */
export default function InviteLink() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => {
    if (!isSignedIn) dispatch(inviteReceived(token));
  }, [dispatch, isSignedIn, token]);

  return <Redirect href={isSignedIn ? '/' : '/welcome'} />;
}
