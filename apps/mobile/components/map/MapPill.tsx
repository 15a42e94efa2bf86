import { radius, shadow, space } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import type { Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function MapPill({ icon, label, onPress }: Action & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.pill}>
      <Icon name={icon} size={18} color="accentOnInverse" />
      <Text variant="label" color="onInverse" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.inverse,
    boxShadow: shadow.floating,
  },
  label: { flexShrink: 1 },
}));
