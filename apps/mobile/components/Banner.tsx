import { formatOccurrence } from '@arts-events/domain/display';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { noticeDismissed } from '../store/session';
import { radius, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  message: string;
  tone?: 'info' | 'danger';
  action?: Action;
  /** Keeps the page's gutters, for use outside padded content. */
  isInset?: boolean;
}

export function Banner({ icon, message, tone = 'info', action, isInset }: Props) {
  const styles = useStyles();
  const ink = tone === 'danger' ? 'danger' : 'accent';
  return (
    <View role="status" style={[styles.banner, styles[tone], isInset && styles.inset]}>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={ink}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** What holds on every screen: made-up events, a server out of reach, or news of a sign-up. */
export function StatusBanners({ isInset = true }: Pick<Props, 'isInset'>) {
  const dispatch = useAppDispatch();
  const hadExpiredInvite = useAppSelector((state) => state.session.notice === 'invite-expired');
  const isSample = useAppSelector((state) => state.catalog.config?.isSample);
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const loadedAt = useAppSelector((state) => state.feed.loadedAt);
  const age = loadedAt ? ` Listings are from ${formatOccurrence(loadedAt, 'exact')}.` : '';
  return (
    <>
      {isSample && (
        <Banner
          isInset={isInset}
          icon="flask-outline"
          message="Sample data: these events are made up."
        />
      )}
      {!isOnline && (
        <Banner isInset={isInset} icon="cloud-offline-outline" message={`You’re offline.${age}`} />
      )}
      {hadExpiredInvite && (
        <Banner
          isInset={isInset}
          icon="gift-outline"
          message="That invite has expired, but your account is ready."
          action={{ label: 'Dismiss', onPress: () => dispatch(noticeDismissed()) }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  info: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
  inset: { marginHorizontal: space.lg, marginBottom: space.sm },
  message: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%', alignItems: 'flex-end', justifyContent: 'center' },
}));
