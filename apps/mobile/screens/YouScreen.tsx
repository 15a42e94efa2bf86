import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Chip, ChipWrap } from '../components/Chip';
import type { IconName } from '../components/Icon';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow } from '../components/Settings';
import { Text } from '../components/Text';
import { type ThemeMode, themeModeChosen } from '../store/appearance';
import { signIn } from '../store/auth';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session';
import { space } from '../theme/scales';

const THEME_CHOICES: { mode: ThemeMode; label: string }[] = [
  { mode: 'system', label: 'Automatic' },
  { mode: 'light', label: 'Light' },
  { mode: 'dark', label: 'Dark' },
];

function LinkRow({ to, ...row }: { to: string; icon: IconName; label: string; subtitle?: string }) {
  return <SettingsRow {...row} onPress={() => router.push(to)} />;
}

export function YouScreen() {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const themeMode = useAppSelector((state) => state.appearance.themeMode);
  return (
    <Screen title="You" isTab>
      {!user && (
        <SettingsGroup>
          <View style={styles.guest}>
            <Text variant="strong">You’re browsing as a guest</Text>
            <Text color="muted">
              Sign in to rank the feed by your taste, keep plans and get alerts.
            </Text>
            <Button label="Sign in" onPress={() => void dispatch(signIn())} />
          </View>
        </SettingsGroup>
      )}
      <SettingsGroup>
        <LinkRow
          to="/plans"
          icon="calendar-outline"
          label="My plans"
          subtitle="Liked and in your calendar"
        />
      </SettingsGroup>
      <SettingsGroup title="Your feed">
        <LinkRow to="/taste" icon="sparkles-outline" label="Taste" />
        <LinkRow to="/places" icon="location-outline" label="Places" />
        <LinkRow to="/filters" icon="bookmark-outline" label="Saved filters" />
        <LinkRow to="/notifications" icon="notifications-outline" label="Notifications" />
      </SettingsGroup>
      <SettingsGroup>
        <LinkRow to="/invite" icon="person-add-outline" label="Invite a friend" />
        <LinkRow
          to="/account"
          icon="person-circle-outline"
          label="Account"
          subtitle={user?.email}
        />
      </SettingsGroup>
      <SettingsGroup title="Theme">
        <View role="radiogroup" aria-label="Theme" style={styles.themes}>
          <ChipWrap>
            {THEME_CHOICES.map(({ mode, label }) => (
              <Chip
                key={mode}
                role="radio"
                label={label}
                isActive={mode === themeMode}
                onPress={() => dispatch(themeModeChosen(mode))}
              />
            ))}
          </ChipWrap>
        </View>
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  guest: { gap: space.sm, padding: space.lg },
  themes: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
