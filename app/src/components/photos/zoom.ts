export const MOST_ZOOM = 8;

interface Point {
  x: number;
  y: number;
}

/** How far a picture is enlarged, and how far its centre then lies from its frame's. */
export interface Zoom extends Point {
  scale: number;
}

/** Where the fingers are between them, and how far apart. One finger has no spread. */
export interface Grip extends Point {
  fingers: number;
  spread: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };

const within = (least: number, value: number, most: number) =>
  Math.min(most, Math.max(least, value));

export function gripOf(touches: readonly { pageX: number; pageY: number }[]): Grip | null {
  const [first] = touches;
  if (!first) return null;
  const second = touches[1] ?? first;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Enlarges about the frame's centre, then slides. The picture never leaves its frame. */
export function adjusted(
  zoom: Zoom,
  frame: { width: number; height: number },
  factor: number,
  slide: Point = { x: 0, y: 0 },
): Zoom {
  const scale = within(1, zoom.scale * factor, MOST_ZOOM);
  const place = (axis: keyof Point, side: number) => {
    const slack = (side * (scale - 1)) / 2;
    return within(-slack, (zoom[axis] * scale) / zoom.scale + slide[axis], slack);
  };
  return { scale, x: place('x', frame.width), y: place('y', frame.height) };
}
