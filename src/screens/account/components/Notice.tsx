import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Banner } from '@/components/ui';

/** A banner for the outcome of an action, which a screen reader speaks when it appears. */
export function Notice(props: ComponentProps<typeof Banner>) {
  const announcement = [props.title, props.message].join(' ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  return (
    <View role="alert">
      <Banner {...props} />
    </View>
  );
}
