export type Dice = ReturnType<typeof diceFor>;

export function diceFor(seed: number) {
    let state = Math.imul(seed, 0x9e3779b1);
    const fraction = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
    const roll = (sides: number) => Math.floor(fraction() * sides);
    return { fraction, roll, pick: <T>(items: readonly T[]): T => items[roll(items.length)] };
}
