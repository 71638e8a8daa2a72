import { setImmediate as nextTurn } from 'node:timers/promises';
import { batched } from '../src/db/batched';

/** Doubles numbers. A batch with 0 in it never ends, and one with a negative number fails. */
function doubler() {
    const batches: number[][] = [];
    const double = batched(async (numbers: readonly number[]) => {
        batches.push([...numbers]);
        if (numbers.includes(0)) await new Promise(() => {});
        if (numbers.some((number) => number < 0)) throw new Error('Refused');
        return numbers.map((number) => 2 * number);
    });
    return { batches, double };
}

test('calls that arrive together share a batch, and no answer is kept for later', async () => {
    const { batches, double } = doubler();
    expect(await Promise.all([1, 2, 1].map(double))).toEqual([2, 4, 2]);
    await double(1);
    expect(batches).toEqual([[1, 2, 1], [1]]);
});

test('a batch that is stuck does not hold up the next', async () => {
    const { batches, double } = doubler();
    void double(0);
    while (batches.length === 0) await nextTurn();
    expect(await double(3)).toBe(6);
});

test('a batch that fails does not fail the next', async () => {
    const { double } = doubler();
    await expect(double(-1)).rejects.toThrow('Refused');
    expect(await double(3)).toBe(6);
});
