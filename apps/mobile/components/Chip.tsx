import { type PropsWithChildren, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Left out for an icon alone, which then needs `accessibilityLabel`. */
  label?: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isActive?: boolean;
  /** A `button` opens or does something; the others announce `isActive` as their state. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isActive = false,
  role = 'button',
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const ink = isActive ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isActive}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isActive && styles.active]}>
        {icon && <Icon name={icon} size={16} color={isActive ? ink : 'accent'} />}
        {label !== undefined && (
          <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} color={isActive ? ink : 'muted'} />}
      </View>
    </Touchable>
  );
}

/** Chips in one line that scrolls sideways, from edge to edge, and back when `rewindsOn` changes. */
export function ChipRow({ rewindsOn, children }: PropsWithChildren<{ rewindsOn?: number }>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => void scroller.current?.scrollTo({ x: 0 }), [rewindsOn]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export function ChipWrap({ children }: PropsWithChildren) {
  return <View style={useStyles().wrap}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: 260 },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
}));
