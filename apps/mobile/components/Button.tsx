import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../theme/scales';
import { makeStyles, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  filled: 'onAccent',
  danger: 'onAccent',
  outlined: 'accent',
  text: 'accent',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof INKS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isBusy,
  style,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="strong" color={ink} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  filled: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outlined: { borderWidth: 1.5, borderColor: colors.accent },
  text: {},
  label: { flexShrink: 1, fontWeight: '700' },
}));
