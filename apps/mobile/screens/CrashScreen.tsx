import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { makeStyles } from '../theme/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={useStyles().page}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        hint={error.message}
        action={{ label: 'Start again', onPress: () => void retry() }}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
