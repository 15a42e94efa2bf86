import type { AlertSettings } from '@arts-events/domain/alerts';
import { formatClockTime } from '@arts-events/domain/display';
import type { ClockTime } from '@arts-events/domain/records';
import { MAX_DAILY_CAP } from '@arts-events/domain/schemas';
import { useEffect, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { AccountGate } from '../components/AccountGate';
import { Banner } from '../components/Banner';
import { Chip, ChipWrap } from '../components/Chip';
import { Screen } from '../components/Screen';
import { CheckRow, SettingsGroup, SettingsRow, SwitchRow } from '../components/Settings';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useForegroundCount } from '../hooks/useForegroundCount';
import { pushChannel } from '../services/push/device-channel';
import type { PushPermission } from '../services/push/push-channel';
import { selectNotificationPrefs } from '../store/account';
import { askForAlerts } from '../store/alerts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { enqueue } from '../store/queue';
import { space } from '../theme/scales';

const CAPS = Array.from({ length: MAX_DAILY_CAP }, (_, index) => index + 1);
const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

export function NotificationsScreen() {
  const prefs = useAppSelector(selectNotificationPrefs);
  return (
    <Screen title="Notifications">
      <AccountGate hint="Get an alert when a new event strongly matches your taste.">
        {prefs && <Settings prefs={prefs} />}
      </AccountGate>
    </Screen>
  );
}

function Settings({
  prefs: { enabled, dailyCap, quietStart, quietEnd },
}: {
  prefs: AlertSettings;
}) {
  const dispatch = useAppDispatch();
  const save = (change: Partial<AlertSettings>) =>
    dispatch(
      enqueue({
        type: 'saveNotificationPrefs',
        prefs: { enabled, dailyCap, quietStart, quietEnd, ...change },
      }),
    );
  return (
    <>
      <SettingsGroup>
        <SwitchRow
          icon="notifications-outline"
          label="Match alerts"
          subtitle="When a new event strongly matches your taste"
          isOn={enabled}
          onChange={(isOn) => save({ enabled: isOn })}
        />
      </SettingsGroup>
      {enabled && (
        <>
          <PermissionBanner />
          <SettingsGroup title="Most alerts in a day">
            <View role="radiogroup" aria-label="Most alerts in a day" style={styles.caps}>
              <ChipWrap>
                {CAPS.map((cap) => (
                  <Chip
                    key={cap}
                    role="radio"
                    label={String(cap)}
                    accessibilityLabel={`${cap} a day`}
                    isActive={cap === dailyCap}
                    onPress={() => save({ dailyCap: cap })}
                  />
                ))}
              </ChipWrap>
            </View>
          </SettingsGroup>
          <SettingsGroup title="Quiet hours">
            <HourRow
              icon="moon-outline"
              label="From"
              time={quietStart}
              onChange={(time) => save({ quietStart: time })}
            />
            <HourRow
              icon="sunny-outline"
              label="Until"
              time={quietEnd}
              onChange={(time) => save({ quietEnd: time })}
            />
          </SettingsGroup>
          <Text variant="caption" color="muted" style={styles.note}>
            {quietStart === quietEnd
              ? 'The two times are the same, so there are no quiet hours.'
              : 'Quiet hours are in DC time.'}{' '}
            {Platform.OS === 'web'
              ? 'In a browser, alerts come only when you open this app.'
              : 'Your phone decides when to check for alerts, so one can be hours late.'}
          </Text>
        </>
      )}
    </>
  );
}

function PermissionBanner() {
  const dispatch = useAppDispatch();
  const foregroundCount = useForegroundCount();
  const [permission, setPermission] = useState<PushPermission>();
  const read = () => pushChannel.permission().then(setPermission);

  useEffect(() => void read(), [foregroundCount]);

  if (permission === 'undetermined') {
    const action = { label: 'Allow', onPress: () => void dispatch(askForAlerts()).then(read) };
    return (
      <Banner
        icon="notifications-outline"
        message="Alerts need your permission on this device."
        action={action}
      />
    );
  }
  if (permission !== 'denied') return null;
  const settings = { label: 'Open Settings', onPress: () => void Linking.openSettings() };
  return (
    <Banner
      tone="danger"
      icon="notifications-off-outline"
      message="Notifications are blocked on this device, so no alert will show."
      action={Platform.OS === 'web' ? undefined : settings}
    />
  );
}

interface HourProps {
  icon: 'moon-outline' | 'sunny-outline';
  label: string;
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

function HourRow({ icon, label, time, onChange }: HourProps) {
  const [isOpen, setIsOpen] = useState(false);

  function pick(hour: ClockTime) {
    setIsOpen(false);
    onChange(hour);
  }

  const value = (
    <Text variant="strong" color="accent">
      {formatClockTime(time)}
    </Text>
  );
  return (
    <>
      <SettingsRow icon={icon} label={label} trailing={value} onPress={() => setIsOpen(true)} />
      <Sheet
        title={`Quiet ${label.toLowerCase()}`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <SettingsGroup>
          {HOURS.map((hour) => (
            <CheckRow
              key={hour}
              role="radio"
              label={formatClockTime(hour)}
              isOn={hour === time}
              onChange={() => pick(hour)}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  caps: { paddingHorizontal: space.lg, paddingVertical: space.md },
  note: { paddingHorizontal: space.xs },
});
