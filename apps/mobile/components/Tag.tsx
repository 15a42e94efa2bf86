import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius, space } from '../theme/scales';
import { makeStyles, useTheme } from '../theme/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: { tint: string; ink: string };
}

/** A small label that cannot be tapped. */
export function Tag({ label, tone }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tint, ink } = tone ?? { tint: colors.accentTint, ink: colors.accent };
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <Text variant="tag" numberOfLines={1} style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

export function TagWrap({ children }: PropsWithChildren) {
  return <View style={useStyles().wrap}>{children}</View>;
}

const useStyles = makeStyles(() => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
}));
