import { Redirect } from 'expo-router';

/** Reached only when nothing awaits the sign-in any more: the app was closed meanwhile, say. */
export default function SignedIn() {
  return <Redirect href="/" />;
}
