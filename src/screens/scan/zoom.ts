const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

/** At scale 1 the photo is as wide as its pane. `x` and `y` offset its centre from the pane's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function clampScale(scale: number, pane: Size, aspectRatio: number): number {
  'worklet';
  const wholePhotoScale = Math.min(1, (pane.height * aspectRatio) / pane.width);
  return clampValue(scale, wholePhotoScale, MAX_SCALE);
}

/** Limits `zoom` so that the photo never shrinks below fitting whole, or leaves the pane. */
export function clampZoom(zoom: Zoom, pane: Size, aspectRatio: number): Zoom {
  'worklet';
  const scale = clampScale(zoom.scale, pane, aspectRatio);
  const maxX = Math.max(0, (pane.width * scale - pane.width) / 2);
  const maxY = Math.max(0, ((pane.width / aspectRatio) * scale - pane.height) / 2);
  return { scale, x: clampValue(zoom.x, -maxX, maxX), y: clampValue(zoom.y, -maxY, maxY) };
}

/** Scales by `factor` around `focus`, a point in the pane's coordinates that stays where it is. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  pane: Size,
  aspectRatio: number,
): Zoom {
  'worklet';
  const scale = clampScale(zoom.scale * factor, pane, aspectRatio);
  const ratio = scale / zoom.scale;
  const x = zoom.x * ratio + (focus.x - pane.width / 2) * (1 - ratio);
  const y = zoom.y * ratio + (focus.y - pane.height / 2) * (1 - ratio);
  return clampZoom({ scale, x, y }, pane, aspectRatio);
}
