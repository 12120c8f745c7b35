import { expect, it } from 'vitest';
import { aacPacketSec, hasSbr } from './aac';

let seed = 1;
const below = (limit) => (seed = (seed * 48271) % 0x7fffffff) % limit;
const bits = (value, count) => value.toString(2).padStart(count, '0');
const noise = (length) => Array.from({ length }, () => below(2)).join('');

const fill = (type, size) =>
  `110${size < 15 ? bits(size, 4) : `1111${bits(size - 14, 8)}`}${bits(type, 4)}${noise(8 * size - 4)}`;

/** Channel data, the given elements, and the end element. */
const packets = (elements) =>
  Array.from({ length: 40 }, () => {
    const bytes = `${noise(500 + below(2000))}${elements()}111`.match(/.{1,8}/g);
    return Uint8Array.from(bytes, (byte) => parseInt(byte.padEnd(8, '0'), 2));
  });

it('tells HE-AAC from plain AAC, with or without padding', () => {
  const [sbr, padding] = [13, 0].map((type) => () => fill(type, 1 + below(60)));
  expect(hasSbr(packets(sbr))).toBe(true);
  expect(hasSbr(packets(() => sbr() + padding()))).toBe(true);
  expect(hasSbr(packets(() => ''))).toBe(false);
  expect(hasSbr(packets(padding))).toBe(false);
});

it("times a packet by the core's rate", () => {
  expect(aacPacketSec(Uint8Array.of(0x12, 0x10))).toBe(1024 / 44_100);
  expect(aacPacketSec(Uint8Array.of(0x2b, 0x92, 0x08, 0))).toBe(2048 / 44_100);
  expect(aacPacketSec(new Uint8Array())).toBeNaN();
});
