import { useEffect, useImperativeHandle, useRef, type CSSProperties } from 'react';
import Ink from 'signature_pad';

import { isSignature } from './ink';
import type { SignaturePadProps } from './SignaturePad';
import { whiteJpeg } from './whiteJpeg';

const SHARPNESS = 2;
const MARGIN_PX = 12;

/** Drawn afresh from the strokes, so that ink hidden by a narrowed window is still in it. */
function toJpeg(ink: Ink): Promise<Uint8Array> {
  const strokes = ink.toData();
  const points = strokes.flatMap((stroke) => stroke.points);
  const span = (values: number[]) => {
    const from = Math.min(...values) - MARGIN_PX;
    return { from, pixels: Math.ceil((Math.max(...values) + MARGIN_PX - from) * SHARPNESS) };
  };
  const across = span(points.map(({ x }) => x));
  const down = span(points.map(({ y }) => y));
  return whiteJpeg({ width: across.pixels, height: down.pixels }, (context) => {
    const copy = new Ink(context.canvas, { backgroundColor: 'white' });
    copy.off();
    context.scale(SHARPNESS, SHARPNESS);
    context.translate(-across.from, -down.from);
    copy.fromData(strokes, { clear: false });
  });
}

export function SignaturePad({ ref, label, inkColour, onStroke }: SignaturePadProps) {
  const view = useRef<HTMLCanvasElement>(null);
  const ink = useRef<Ink>(null);

  useEffect(() => {
    const canvas = view.current;
    if (!canvas) return;
    const pad = new Ink(canvas, { penColor: inkColour, minWidth: 1 });
    ink.current = pad;
    const resizes = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * SHARPNESS;
      canvas.height = canvas.clientHeight * SHARPNESS;
      canvas.getContext('2d')?.scale(SHARPNESS, SHARPNESS);
      pad.fromData(pad.toData());
    });
    resizes.observe(canvas);
    return () => {
      resizes.disconnect();
      pad.off();
    };
  }, [inkColour]);

  useImperativeHandle(ref, () => ({
    clear: () => ink.current?.clear(),
    read: async () =>
      ink.current && isSignature(ink.current.toData()) ? toJpeg(ink.current) : null,
  }));

  return <canvas ref={view} role="img" aria-label={label} onPointerDown={onStroke} style={fill} />;
}

const fill: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'crosshair',
};
