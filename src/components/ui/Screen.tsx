import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles, MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { StaleDataGuard } from './StaleDataGuard';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const MAX_CONTENT_WIDTH = 640;
/** The header does not scroll, so its title stays on one line. */
const MAX_TITLE_FONT_SCALE = 1.4;

/** For the `contentContainerStyle` of a virtualised list that replaces the screen's scroll view. */
export const { screenContent: SCREEN_CONTENT_STYLE } = StyleSheet.create({
  screenContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});

interface BodyProps {
  children: ReactNode;
  /** False when `children` is a virtualised list. */
  isScrollable?: boolean;
}

function Body({ children, isScrollable = true }: BodyProps) {
  // Deferred, so that React mounts the content in slices and touches are answered meanwhile.
  const content = useDeferredValue(true, false) ? children : null;
  return isScrollable ? (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
    >
      {content}
    </ScrollView>
  ) : (
    <Column isFlexible>{content}</Column>
  );
}

function TabToastHost() {
  return useIsFocused() ? <ToastHost isOverTitle /> : null;
}

interface TabScreenProps extends BodyProps {
  title: string;
  /** Text, or a control such as the cycle switcher. */
  subtitle?: ReactNode;
  headerAction?: ReactNode;
}

export function TabScreen({ title, subtitle, headerAction, ...body }: TabScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <View style={styles.content}>
        <Row style={styles.tabHeader}>
          <Column isFlexible>
            <Text role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
            {typeof subtitle === 'string' ? (
              <Text variant="caption" tone="neutral">
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </Column>
          {headerAction}
        </Row>
        <StaleDataGuard>
          <Body {...body} />
        </StaleDataGuard>
      </View>
      <TabToastHost />
    </SafeAreaView>
  );
}

interface StackScreenProps extends BodyProps {
  /** Text, or a view such as a step indicator. */
  title?: ReactNode;
  leadingButton?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?(): void;
  headerAction?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
}

export function StackScreen({
  title,
  leadingButton = 'back',
  onLeadingPress,
  headerAction,
  footer,
  ...body
}: StackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom']} style={footer ? styles.footerInset : styles.page}>
      {/* Padding on both platforms: an edge-to-edge Android window is not resized by the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.footerInset}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
          <View style={styles.content}>
            <Row gap="xs" style={styles.stackHeader}>
              <View style={styles.headerSide}>
                {leadingButton !== 'none' && (
                  <IconButton
                    icon={leadingButton === 'back' ? 'chevron-left' : 'close'}
                    label={t(`common.${leadingButton}`)}
                    onPress={onLeadingPress ?? navigation.goBack}
                  />
                )}
              </View>
              <View style={styles.stackTitle}>
                {typeof title === 'string' ? (
                  <Text
                    role="heading"
                    variant="subheading"
                    maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                    isCentered
                    numberOfLines={2}
                  >
                    {title}
                  </Text>
                ) : (
                  title
                )}
              </View>
              <View style={styles.headerSide}>{headerAction}</View>
            </Row>
            <Body {...body} />
          </View>
        </SafeAreaView>
        {footer ? (
          <View style={styles.footerBorder}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tabHeader: {
    minHeight: 72,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  stackHeader: { padding: SPACING.xs },
  stackTitle: { flex: 1, alignItems: 'center' },
  headerSide: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  footerInset: { flex: 1, backgroundColor: colors.card },
  footerBorder: { borderTopWidth: 1, borderColor: colors.border },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
