import { expect, it } from 'vitest';
import { FIRST_PIECE_BYTES, Gauge } from './gauge';

function linkOf(bytesPerMs, roundTripMs) {
  const clock = { nowMs: 0 };
  const gauge = new Gauge(() => clock.nowMs);
  const send = (up = gauge.pieceBytes('up')) => {
    const tookMs = roundTripMs + up / bytesPerMs;
    clock.nowMs += tookMs;
    gauge.carried({ up, down: 0 }, tookMs);
    return gauge.pieceBytes('up');
  };
  return { clock, gauge, send };
}

it('gives a fast link its full size after one piece, and forgets that after a cut or a while', () => {
  const { clock, gauge, send } = linkOf(10_000, 10);
  expect(send()).toBeGreaterThan(4e6);
  gauge.lost();
  expect(gauge.pieceBytes('up')).toBe(FIRST_PIECE_BYTES);
  expect(send()).toBeGreaterThan(1e6);
  clock.nowMs += 180_000;
  expect(gauge.pieceBytes('up')).toBe(FIRST_PIECE_BYTES);
});

it('risks under a second early in a spell, and more once the link has held', () => {
  const { clock, gauge, send } = linkOf(50, 300);
  gauge.lost();
  send(0);
  expect(send()).toBe(40_000);
  clock.nowMs += 60_000;
  expect(send()).toBe(125_000);
});

it('halves once for each spell that delivered nothing, and not for a dead link', () => {
  const { clock, gauge } = linkOf(1, 300);
  gauge.lost(40);
  expect(gauge.pieceBytes('up')).toBe(FIRST_PIECE_BYTES);
  for (const share of [2, 4]) {
    clock.nowMs += 30_000;
    for (const tookMs of [2000, 2000]) gauge.lost(tookMs);
    expect(gauge.pieceBytes('up')).toBe(FIRST_PIECE_BYTES / share);
  }
});
