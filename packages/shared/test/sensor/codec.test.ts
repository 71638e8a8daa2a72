import fc from 'fast-check';
import { gunzipSync, gzipSync } from 'fflate';
import { decodeChunk, decodePacket, encodeChunk, encodePacket } from '../../src/sensor';
import { PROPERTY } from '../support/rig';

const count = fc.integer({ min: -32768, max: 32767 });
const reading = { ax: count, ay: count, az: count, gx: count, gy: count, gz: count };
const sample = { t: 0x04030201, ax: 1, ay: -1, az: 2048, gx: -32768, gy: 32767, gz: 0 };

describe('packets', () => {
    test('are little-endian, with a reserved tail', () => {
        const bytes = [1, 2, 3, 4, 1, 0, 255, 255, 0, 8, 0, 128, 255, 127, 0, 0];
        expect([...encodePacket(sample)]).toEqual([...bytes, 0, 0, 0, 0]);
        expect(decodePacket(Uint8Array.from(bytes))).toEqual(sample);
    });

    test.each([0, 15, 17, 19, 21])('of %i bytes are refused', (size) => expect(decodePacket(new Uint8Array(size))).toBeNull());

    test('survive a round trip', () => {
        const samples = fc.record({ t: fc.integer({ min: 0, max: 2 ** 32 - 1 }), ...reading });
        fc.assert(
            fc.property(samples, (sent) => void expect(decodePacket(encodePacket(sent))).toEqual(sent)),
            PROPERTY
        );
    });
});

describe('chunks', () => {
    test('hold time steps, then the low and the high bytes of zigzagged steps', () => {
        const chunk = encodeChunk([{ t: 10_000, ax: 1, ay: -1, az: 2048, gx: 0, gy: 0, gz: -32768 }]);
        expect([...gunzipSync(chunk)]).toEqual([1, 1, 0, 0x10, 0x27, 0, 0, 2, 1, 0, 0, 0, 255, 0, 0, 16, 0, 0, 255]);
    });

    test('survive a round trip', () => {
        const steps = fc.array(fc.record({ t: fc.integer({ min: 1, max: 50 }), ...reading }), { maxLength: 200, size: 'max' });
        fc.assert(
            fc.property(steps, (stepped) => {
                let t = 30_000;
                const samples = stepped.map((step) => ({ ...step, t: (t += step.t) }));
                expect(decodeChunk(encodeChunk(samples))).toEqual(samples);
            }),
            PROPERTY
        );
    });

    test.each([
        ['text', new TextEncoder().encode('this is not a gzip stream at all')],
        ['an empty body', new Uint8Array()],
        ['another format', gzipSync(Uint8Array.from([2, 0, 0]))],
        ['a wrong count', gzipSync(Uint8Array.from([1, 5, 0, 0]))],
        ['a cut-off stream', encodeChunk([sample]).slice(0, -12)],
        ['a repeated time', encodeChunk([sample, sample])],
        ['an oversized body', gzipSync(new Uint8Array(1_000_000).fill(1))],
    ])('refuse %s', (_name, bytes) => expect(() => decodeChunk(bytes)).toThrow(/chunk/));
});
