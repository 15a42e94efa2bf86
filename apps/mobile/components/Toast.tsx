import { useEffect, useId } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../hooks/useEntrance';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { enqueue } from '../store/queue';
import { hostClosed, hostOpened, type Toast, toastDismissed } from '../store/toast';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, radius, shadow, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BRIEF_MS = 3000;
const LONG_MS = 6000;

/** A modal covers the whole app, so each has a host of its own and the newest shows the toast. */
export function ToastHost() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const hostId = useId();
  const toast = useAppSelector(({ toast }) =>
    toast.hosts.at(-1) === hostId ? toast.current : null,
  );

  useEffect(() => {
    dispatch(hostOpened(hostId));
    return () => void dispatch(hostClosed(hostId));
  }, [dispatch, hostId]);

  // Under the header, so that Back stays in reach.
  return (
    <View aria-live="polite" style={[styles.host, { top: top + HEADER_HEIGHT }]}>
      {toast && <ToastCard key={toast.id} toast={toast} />}
    </View>
  );
}

function ToastCard({ toast: { message, isError, undo } }: { toast: Toast }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const entrance = useEntrance(-12);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      undo || isError ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, message, isError, undo]);

  function takeBack() {
    dispatch(toastDismissed());
    if (undo) dispatch(enqueue(undo));
  }

  return (
    <Animated.View style={[styles.toast, entrance]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={20}
        color="accentOnInverse"
      />
      <Touchable
        accessibilityHint="Dismisses this message"
        onPress={() => dispatch(toastDismissed())}
        style={styles.message}
      >
        <Text variant="label" color="onInverse">
          {message}
        </Text>
      </Touchable>
      {undo && (
        <Touchable onPress={takeBack} style={styles.undo}>
          <Text variant="label" color="accentOnInverse">
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
    boxShadow: shadow.raised,
  },
  message: { flex: 1, justifyContent: 'center', paddingVertical: space.sm },
  undo: { alignItems: 'flex-end', justifyContent: 'center' },
}));
