import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { makeStyles } from '../theme/theme';
import { ToastHost } from './Toast';

interface Props extends PropsWithChildren {
  label: string;
  isOpen: boolean;
  onClose: () => void;
  align: 'bottom' | 'center';
}

/** The dimmed layer under a sheet or a dialog. */
export function Overlay({ label, isOpen, onClose, align, children }: Props) {
  const styles = useStyles();
  if (!isOpen) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, styles[align]]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
}));
