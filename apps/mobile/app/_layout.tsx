import { Stack } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { ToastHost } from '../components/Toast';
import { useAlerts } from '../hooks/useAlerts';
import { useWelcomeAfterSignOut } from '../hooks/useWelcomeAfterSignOut';
import { StoreProvider } from '../store/StoreProvider';
import { useTheme } from '../theme/theme';
import { ThemeProvider } from '../theme/ThemeProvider';

export { CrashScreen as ErrorBoundary } from '../screens/CrashScreen';

// On the web, sign-in ends in a popup that loads this app only to hand over its address. It must
// not start a second store over the same storage.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

function Navigator() {
  const { colors } = useTheme();
  useAlerts();
  useWelcomeAfterSignOut();
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      />
      <ToastHost />
    </>
  );
}

export default function RootLayout() {
  if (isSignInPopup) return null;
  return (
    <StoreProvider>
      <ThemeProvider>
        <Navigator />
      </ThemeProvider>
    </StoreProvider>
  );
}
