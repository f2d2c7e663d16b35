import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web always reports 1, which would hide the app's layouts for large text.
Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
