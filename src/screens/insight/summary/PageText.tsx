import { Text, type TextProps } from 'react-native';

/** Text in the image, which must not follow the phone's text size. */
export function PageText(props: TextProps) {
  return <Text allowFontScaling={false} {...props} />;
}
