import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, shadow, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  icon: IconName;
  title: string;
  message?: string;
  confirm: Action & { isDisabled?: boolean; isBusy?: boolean };
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function Dialog({
  isOpen,
  onClose,
  icon,
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  isDestructive,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Overlay label={title} isOpen={isOpen} onClose={onClose} align="center">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.disc, isDestructive && styles.dangerDisc]}>
          <Icon name={icon} size={36} color={isDestructive ? 'danger' : 'accent'} />
        </View>
        <Text role="heading" variant="section" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="muted" isCentered>
            {message}
          </Text>
        ) : null}
        {children}
        <View style={styles.buttons}>
          <Button variant="outlined" label={cancelLabel} onPress={onClose} style={styles.button} />
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            {...confirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadow.dialog,
  },
  content: { gap: space.md, padding: space.xxl },
  disc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  dangerDisc: { backgroundColor: colors.dangerTint },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.md, marginTop: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
