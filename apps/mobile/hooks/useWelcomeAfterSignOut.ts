import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/session';

/** Sign-out, deletion and an expired session all lead to Welcome, from whichever screen. */
export function useWelcomeAfterSignOut(): void {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const wasSignedIn = useRef(isSignedIn);
  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn) {
      if (router.canDismiss()) router.dismissAll();
      router.replace('/welcome');
    }
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn]);
}
