import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '@/theme';

import { SheetRegistration } from './SheetRegistration';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const ANIMATION_DURATION_MS = 220;

/** True while the app is covered. A sheet is a native window, so it would show above the cover. */
export const AppCoveredContext = createContext(false);

interface SheetProps {
  isVisible: boolean;
  /** Called for a backdrop press and for Android's back button. */
  onClose(): void;
  /** Called once the sheet has left. iOS cannot present another sheet or system view before it. */
  onHidden?(): void;
  /** The dialog's spoken name, and its heading unless `isTitleHidden`. */
  title: string;
  isTitleHidden?: boolean;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet. A sheet that opens over another must be rendered inside that one's children. */
export function Sheet(props: SheetProps) {
  const { isVisible, onClose, onHidden, title, isTitleHidden, children, footer } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAppCovered = useContext(AppCoveredContext);
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  // A screen declares many sheets, so each mounts its modal only once it has opened.
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }
  // A sliding sheet ignores touches, since the control under the finger changes during the press.
  const [isSliding, setIsSliding] = useState(true);
  if (isAppCovered || !hasOpened) {
    return null;
  }
  const handleWillShow = () => {
    setIsSliding(true);
    // A keyboard that is already open would cover the sheet's buttons.
    Keyboard.dismiss();
  };
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalWillShow={handleWillShow}
      onModalShow={() => setIsSliding(false)}
      onModalWillHide={() => setIsSliding(true)}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={colors.backdrop}
      backdropOpacity={0.5}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      {/* Never collapsed, since a change of style would otherwise give the content a new parent. */}
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        style={[styles.flexible, isSliding && styles.touchDisabled]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled"
          >
            {!isTitleHidden && (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost />}
      <SheetRegistration onClose={onClose} onRemoved={isVisible ? undefined : onHidden} />
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  modal: { margin: 0 },
  flexible: { flex: 1 },
  touchDisabled: { pointerEvents: 'none' },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.hero + 4,
    borderTopRightRadius: RADII.hero + 4,
    backgroundColor: colors.card,
  },
  body: { gap: SPACING.md, paddingHorizontal: 20, paddingBottom: 2 },
  footer: { gap: SPACING.xs, paddingHorizontal: 20, paddingTop: 20 },
}));
