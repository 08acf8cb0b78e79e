/** In dp. Initials take several times this, and a tap that slips takes far less. */
const LEAST_INK_LENGTH = 40;

/** As both pads' libraries report them. */
type Stroke = { points: readonly { x: number; y: number }[] };

/** A dot, or several, is a touch and not a signature. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  let length = 0;
  for (const { points } of strokes) {
    points.forEach((to, index) => {
      const from = points[index - 1] ?? to;
      length += Math.hypot(to.x - from.x, to.y - from.y);
    });
  }
  return length >= LEAST_INK_LENGTH;
}
