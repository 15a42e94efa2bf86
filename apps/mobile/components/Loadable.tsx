import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/scales';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  /** Shown whenever there is any, however stale. */
  data: Data | null | undefined;
  error?: { message?: string; kind?: string } | null;
  onRetry: () => void;
  /** Keeps the page's gutters around the skeleton, for use outside padded content. */
  isInset?: boolean;
  children: (data: Data) => ReactNode;
}

/** The loading, failed and offline states of anything that comes from the server. */
export function Loadable<Data>({ data, error, onRetry, isInset, children }: Props<Data>) {
  if (data != null) return children(data);
  if (!error) {
    return (
      <View style={isInset && styles.inset}>
        <Skeleton />
      </View>
    );
  }
  const isOffline = error.kind === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'This needs a connection' : 'That didn’t load'}
      hint={error.message}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}

const styles = StyleSheet.create({ inset: { padding: space.lg } });
