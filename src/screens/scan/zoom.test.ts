import { clampZoom, scaleZoom } from './zoom';

const PANE = { width: 300, height: 200 };
const PORTRAIT_RATIO = 0.75;
const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

it('clampZoom stops a drag at the edges of the photo', () => {
  expect(clampZoom({ scale: 2, x: 999, y: -999 }, PANE, PORTRAIT_RATIO)).toEqual({
    scale: 2,
    x: 150,
    y: -300,
  });
});

it('scaleZoom keeps the focus point still', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 250, y: 50 }, PANE, PORTRAIT_RATIO)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it.each([
  [0.01, 0.5],
  [100, 5],
])('scaleZoom by %d stops at scale %d', (factor, expected) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, { x: 0, y: 0 }, PANE, PORTRAIT_RATIO).scale).toBe(
    expected,
  );
});
