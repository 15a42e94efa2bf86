import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../hooks/useEntrance';
import { MAX_CONTENT_WIDTH, radius, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  footer?: ReactNode;
}

/** As tall as its content, which scrolls once it would fill most of the screen. */
export function Sheet({ isOpen, ...props }: Props) {
  return (
    <Overlay label={props.title} isOpen={isOpen} onClose={props.onClose} align="bottom">
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, onClose, footer, children }: Omit<Props, 'isOpen'>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const entrance = useEntrance(160);
  return (
    <Animated.View style={[styles.sheet, { paddingBottom: bottom }, entrance]}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '85%',
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.xl },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
