import type { Category } from '@arts-events/domain/records';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { EventPicture } from '../components/events/EventPicture';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { useEntrance } from '../hooks/useEntrance';
import { signIn } from '../store/auth';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { browsedAsGuest } from '../store/session';
import { radius, shadow, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';

const POSTERS: { category: Category; transform: string }[] = [
  { category: 'exhibition', transform: 'translateX(-76px) translateY(10px) rotate(-11deg)' },
  { category: 'film', transform: 'translateX(76px) translateY(10px) rotate(11deg)' },
  { category: 'concert', transform: 'scale(1.1)' },
];

function Selling({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.point}>
      <Icon name={icon} size={20} color="accent" />
      <Text style={styles.pointText}>{text}</Text>
    </View>
  );
}

export function WelcomeScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const { user, inviteToken, notice } = useAppSelector((state) => state.session);
  const config = useAppSelector((state) => state.catalog.config);
  const [isBusy, setIsBusy] = useState(false);
  const entrance = useEntrance(24);
  if (user) return <Redirect href="/" />;

  function openSignIn() {
    setIsBusy(true);
    void dispatch(signIn()).finally(() => setIsBusy(false));
  }

  function browse() {
    dispatch(browsedAsGuest());
    router.replace('/');
  }

  const venues =
    config && !config.isSample && config.venueCount > 1
      ? `${config.venueCount} venues`
      : 'Local venues';
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
      <ScrollView contentContainerStyle={styles.content}>
        <Animated.View style={[styles.pitch, entrance]}>
          <View style={styles.fan}>
            {POSTERS.map(({ category, transform }) => (
              <EventPicture
                key={category}
                event={{ id: category, category, imageUrl: null }}
                iconSize={36}
                style={[styles.poster, { transform }]}
              />
            ))}
          </View>
          <View style={styles.words}>
            <Text role="heading" variant="display" isCentered>
              Arts Events
            </Text>
            <Text color="muted" isCentered>
              What’s on in Washington DC, Northern Virginia and suburban Maryland.
            </Text>
          </View>
          <View style={styles.points}>
            <Selling icon="calendar-outline" text={`${venues} in one daily feed`} />
            <Selling icon="thumbs-up-outline" text="Ranked by what you like" />
            <Selling icon="lock-closed-outline" text="Free, with no ads or tracking" />
          </View>
        </Animated.View>
        <View style={styles.words}>
          {notice === 'session-expired' && (
            <Banner icon="key-outline" message="Your session ended. Sign in to carry on." />
          )}
          {inviteToken && (
            <Banner icon="gift-outline" message="A friend invited you. Continue to join." />
          )}
          <Button label="Continue" onPress={openSignIn} isBusy={isBusy} />
          <Button variant="text" label="Browse as guest" onPress={browse} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  circle: {
    position: 'absolute',
    width: 280,
    height: 280,
    borderRadius: 140,
    opacity: 0.1,
    backgroundColor: colors.decoration,
  },
  upper: { top: -110, right: -90 },
  lower: { top: '22%', left: -210 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: space.xl,
    paddingHorizontal: space.xxl,
    paddingVertical: space.lg,
  },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
  fan: { height: 150, alignItems: 'center', justifyContent: 'center' },
  poster: {
    position: 'absolute',
    width: 92,
    height: 120,
    borderRadius: radius.group,
    borderWidth: 3,
    borderColor: colors.card,
    boxShadow: shadow.raised,
  },
  words: { gap: space.sm },
  points: { alignSelf: 'center', maxWidth: '100%', gap: space.md },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pointText: { flexShrink: 1 },
}));
