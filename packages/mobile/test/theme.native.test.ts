import { brand, darkTheme, lightTheme, scoreboard, sunlitBoard } from '../src/styles/theme';

// axe cannot judge text over a drawing or over a covered tab, so the pairs themselves are held to WCAG's formula.
function luminance(hex: string): number {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([text, ground]: string[]): number {
    const [darker, lighter] = [luminance(text), luminance(ground)].sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

const each = (texts: string[], grounds: string[]) => texts.flatMap((text) => grounds.map((ground) => [text, ground]));
const tooFaint = (pairs: string[][]) => pairs.filter((pair) => !(contrast(pair) >= 4.5));

test('the formula gives 21 for black on white', () => {
    expect(contrast(['#000000', '#ffffff'])).toBeCloseTo(21);
});

test.each([
    ['light', lightTheme],
    ['dark', darkTheme],
])('%s text keeps a contrast of 4.5', (_name, { colors, tones, header }) => {
    const page = [colors.background, colors.surface];
    const pairs = [
        ...each([colors.onSurface, colors.onSurfaceVariant, colors.primary, colors.error], page),
        ...Object.values(tones).flatMap(({ text, tint }) => each([text], [tint, ...page])),
        ...each([header.text], [header.ground, header.tag]),
        [colors.onPrimary, colors.primary],
        [colors.onSurface, colors.primaryContainer],
    ];
    expect(tooFaint(pairs)).toEqual([]);
});

test('both boards and the account screens keep a contrast of 4.5', () => {
    for (const { amber, chalk, dim, good, bad, traces, ground, panel } of [scoreboard, sunlitBoard])
        expect(tooFaint(each([amber, chalk, dim, good, bad, ...traces], [ground, panel]))).toEqual([]);
    expect(tooFaint(each([brand.text, brand.muted], [brand.ground, brand.line]))).toEqual([]);
});
