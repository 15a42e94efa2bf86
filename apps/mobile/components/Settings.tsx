import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { COLORS } from '../theme/colors';
import { radius, shadow, space } from '../theme/scales';
import { makeStyles, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A titled card of rows, with dividers between them. */
export function SettingsGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="overline" color="muted" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface Labelled {
  label: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowText({ label, subtitle, icon, isDestructive }: Labelled) {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
          {label}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends Labelled {
  onPress?: () => void;
  /** In place of the chevron. It may hold controls only if the row has no `onPress`. */
  trailing?: ReactNode;
}

export function SettingsRow({ onPress, trailing, ...text }: RowProps) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowText {...text} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowText {...text} />
      {trailing ?? <Icon name="chevron-forward" size={18} color="outline" />}
    </Touchable>
  );
}

interface ToggleProps extends Labelled {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, since a switch alone is too small a target. */
export function SwitchRow({ isOn, onChange, ...text }: ToggleProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // react-native-web has a prop of its own for the thumb of a switch that is on, and `inert` keeps
  // the drawn switch out of a browser's tab order.
  const [thumb, inert] = [
    { thumbColor: COLORS.light.card, activeThumbColor: COLORS.light.card },
    { inert: true },
  ];
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <RowText {...text} />
      <View aria-hidden style={styles.drawn} {...inert}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.accent, false: colors.outline }}
          {...thumb}
        />
      </View>
    </Touchable>
  );
}

const MARKS = {
  checkbox: { on: 'checkmark-circle', off: 'ellipse-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

export function CheckRow({
  isOn,
  onChange,
  role = 'checkbox',
  ...text
}: ToggleProps & { role?: keyof typeof MARKS }) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <RowText {...text} />
      <Icon name={MARKS[role][isOn ? 'on' : 'off']} size={24} color={isOn ? 'accent' : 'outline'} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
  card: { borderRadius: radius.group, backgroundColor: colors.card, boxShadow: shadow.resting },
  divider: { height: 1, marginLeft: space.lg, backgroundColor: colors.divider },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  label: { fontWeight: '500' },
  drawn: { pointerEvents: 'none' },
}));
