import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';
import { StatusBanners } from './Banner';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** A tab has a larger title, no back button, and the tab bar below it. */
  isTab?: boolean;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list or a map, which fills the screen and scrolls itself. */
  scrolls?: boolean;
  /** Null leaves the back button out. */
  onBack?: (() => void) | null;
}

/** A screen opened from a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function Screen({
  title,
  isTab,
  actions,
  footer,
  scrolls = true,
  onBack = goBack,
  children,
}: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: isTab ? 0 : bottom };
  const back = isTab ? null : onBack;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.column, insets]}>
        <View style={[styles.header, back && styles.headerWithBack]}>
          {back && <IconButton icon="chevron-back" label="Back" onPress={back} />}
          <Text
            role="heading"
            variant={isTab ? 'title' : 'section'}
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Text>
          {actions}
        </View>
        <StatusBanners />
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  headerWithBack: { paddingLeft: space.xs },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
