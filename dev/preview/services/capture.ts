import html2canvas from 'html2canvas-pro';

import type { AppServices } from '@/services/appServices';

import type { FakeServices } from '../../fakes';

/** Like a native capture, this ignores the transform with which the parent fits the view. */
async function captureElement(element: HTMLElement): Promise<string> {
  const { width, height } = getComputedStyle(element);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(parseFloat(width) * devicePixelRatio),
    height: Math.round(parseFloat(height) * devicePixelRatio),
  });
  await html2canvas(element, {
    canvas,
    logging: false,
    onclone: (_document, clone) => clone.parentElement?.style.setProperty('transform', 'none'),
  });
  return canvas.toDataURL('image/png');
}

export function createBrowserCaptureServices({ viewCapture }: FakeServices): Partial<AppServices> {
  return {
    // In react-native-web, the ref of a view is its DOM element.
    viewCapture: {
      ...viewCapture,
      captureView: (view) => captureElement(view as unknown as HTMLElement),
    },
  };
}
