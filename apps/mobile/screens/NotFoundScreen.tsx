import { router } from 'expo-router';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There’s nothing here"
        hint="The link may be mistyped or out of date."
        action={{ label: 'Go to the feed', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
