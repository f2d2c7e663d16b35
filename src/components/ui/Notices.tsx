import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export function Badge({ label, tone = 'brand' }: { label: string; tone?: Tone }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole banner a button, with a chevron. */
  onPress?(): void;
  /** Small buttons under the message, for a banner with no `onPress`. */
  actions?: readonly { label: string; onPress(): void }[];
}

export function Banner({ icon, title, message, tone = 'warning', onPress, actions }: BannerProps) {
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();
  // The neutral foreground is paler than the message, so it cannot lead.
  const emphasisTone = tone === 'neutral' ? undefined : tone;
  const bannerStyle = [styles.banner, { backgroundColor: tones[tone].background }];
  const content = (
    <Row>
      {!isLargeText && <Icon name={icon} tone={tone} />}
      <Column isFlexible>
        <Text variant="captionStrong" tone={emphasisTone}>
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
      </Column>
      {onPress && <Icon name="chevron-right" tone={tone} />}
    </Row>
  );
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={bannerStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={bannerStyle}>
      {content}
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Touchable key={action.label} onPress={() => action.onPress()} style={styles.action}>
              <View style={[styles.actionPill, { backgroundColor: colors.card }]}>
                <Text variant="captionStrong" tone={emphasisTone} isCentered>
                  {action.label}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

/** A quiet closing line, such as a privacy or safety note. */
export function Footnote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="sm" style={styles.footnote}>
      <Icon name={icon} size={18} />
      <Text variant="caption" tone="neutral" style={styles.footnoteText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  banner: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  action: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  actionPill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  footnote: { justifyContent: 'center', padding: SPACING.sm },
  footnoteText: { flexShrink: 1 },
});
