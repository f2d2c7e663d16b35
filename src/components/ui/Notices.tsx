import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  /** Text buttons under the message, for a banner with no `onPress`. */
  actions?: readonly { label: string; onPress(): void }[];
}

export function Banner({ icon, title, message, tone = 'warning', onPress, actions }: BannerProps) {
  const { tones } = useTheme();
  const bannerStyle = [styles.banner, { backgroundColor: tones[tone].background }];
  const content = (
    <Row>
      <Icon name={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="captionStrong" tone={tone}>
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
              <Text variant="captionStrong" tone={tone}>
                {action.label}
              </Text>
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
    marginBottom: -SPACING.sm,
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  footnote: { justifyContent: 'center', padding: SPACING.sm },
  footnoteText: { flexShrink: 1 },
});
