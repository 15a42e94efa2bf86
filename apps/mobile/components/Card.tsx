import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius, shadow, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  heading?: { icon: IconName; title: string };
}

export function Card({ heading, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {heading && (
        <View style={styles.heading}>
          <Icon name={heading.icon} size={20} color="accent" />
          <Text role="heading" variant="strong" style={styles.title}>
            {heading.title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadow.resting,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, fontWeight: '700' },
}));
