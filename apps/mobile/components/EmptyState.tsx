import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/scales';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action, children }: Props) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={56} color="decoration" />
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      {hint ? (
        <Text color="muted" isCentered style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  hint: { maxWidth: 320 },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
});
