import { linkRequestSchema, noteSchema, profileSchema, searchKey, signInSchema, signUpSchema } from '../src/contract';
import { readOvers } from '../src/training';

const nameOf = (displayName: string) => profileSchema.validateSyncAt('displayName', { displayName });

test.each([
    ['12', 72],
    [' 12.3 ', 75],
    ['12,3', 75],
    ['১২.৩', 75],
    ['१२।३', 75],
    ['\u200f١٢٫٣', 75],
    ['۱۲٫۳', 75],
    ['１２．３', 75],
    ['𝟙𝟚.𝟛', 75],
    ['12.3 Overs', 75],
    ['12.', 72],
    ['.4', 4],
    ['0', 0],
    ['200.0', 1200],
])('%j overs are %i balls', (typed, balls) => {
    expect(readOvers(typed, 1200)).toEqual({ balls });
});

test.each([
    ['7.8', '0 to 5'],
    ['7.6', '0 to 5'],
    ['7.05', '0 to 5'],
    ['1,200', '0 to 5'],
    ['200.1', 'up to 200 overs'],
    ...['', '.', 'ten', '-1', '1 2', '2²', '1.2.3', '1e2'].map((typed) => [typed, 'as a number']),
])('%j overs are refused with the cause', (typed, cause) => {
    expect(readOvers(typed, 1200)).toEqual({ problem: expect.stringContaining(cause) });
});

test('the digits of every numbering system are read', () => {
    const typed = Intl.supportedValuesOf('numberingSystem')
        .map((numberingSystem) => (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false }))
        .filter((digits) => /^\p{Nd}+$/u.test(digits));
    expect(typed.length).toBeGreaterThan(50);
    for (const digits of typed) expect(readOvers(digits, Infinity).balls).toBe(1234567890 * 6);
});

test.each([
    ['Zoe\u0308', 'Zoë'],
    ['\ufeff Sample\u00a0Batter\u200b', 'Sample Batter'],
    ['Sample \u202eBatter', 'Sample Batter'],
    ['র\u200d্যাব ১১', 'র\u200d্যাব ১১'],
    ['🏏', '🏏'],
    ['\u09df'.repeat(40), '\u09df'.repeat(40)],
])('the name %j is kept as %j', (typed, kept) => {
    expect(nameOf(typed)).toBe(kept);
});

test.each(['\u200b', '\u200d\u200e', '\u3164', '\u2800 ', '\u0301', '\u0007'])('%j is neither a name nor a note', (typed) => {
    expect(() => nameOf(typed)).toThrow('Enter your name');
    expect(() => noteSchema.validateSyncAt('text', { text: typed })).toThrow('Write a note first');
});

test('emails, codes and searches mean the same from any keyboard', () => {
    expect(signInSchema.validateSyncAt('email', { email: '\u200eＢatter১১＠example。com\u200b ' })).toBe('batter11@example.com');
    expect(linkRequestSchema.validateSync({ inviteCode: '\u2066ｋ৭m-٢qx\u2069' }).inviteCode).toBe('K7M2QX');
    expect(searchKey('Zoë O’Brien ২')).toBe(searchKey('zoe obrien 2'));
});

test.each(['name@example', 'name@example.c', 'name@10.0.0.1'])('%s signs in, and is refused for a new account', (email) => {
    expect(signInSchema.validateSyncAt('email', { email })).toBe(email);
    expect(() => signUpSchema.validateSyncAt('email', { email })).toThrow('with its ending');
});

test('a new password is measured as it is hashed', () => {
    const check = (password: string) => () => signUpSchema.validateSyncAt('password', { password });
    expect(check('abc' + '\u200b'.repeat(5))).toThrow('at least 8');
    expect(check('e\u0301'.repeat(36))).not.toThrow();
    expect(check('é'.repeat(37))).toThrow('at most 72');
});
