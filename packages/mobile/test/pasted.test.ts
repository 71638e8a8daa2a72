import { describe, expect, test } from '@jest/globals';
import { codeIn, handoverMessage, inviteMessage } from '../src/components/players/codeMessages';
import { readTeamSheet } from '../src/components/players/teamSheet';

describe('a pasted code', () => {
    test.each([
        inviteMessage('ABC234'),
        `${inviteMessage('ABC234')} thanks`,
        `[10/01, 14:02] Sample Player: ${inviteMessage('ABC234')}.\nCheers coach 👍`,
        'ABC234 thanks',
        'thanks abc234',
        'My code is "ABC 234", see you at 6',
        'abc-234',
    ])('is found in %j', (pasted) => expect(codeIn(pasted, 6).toUpperCase()).toBe('ABC234'));

    test('may have no digit', () => expect(codeIn(`${inviteMessage('ABCDEF')} thanks`, 6)).toBe('ABCDEF'));
    test.each(['ABC', 'ABC2345', 'ABC 23'])('%j is left as typed', (typed) => expect(codeIn(typed, 6)).toBe(typed));
    test('of a hand-over is found in its message', () =>
        expect(codeIn(`${handoverMessage('SAMPLE A', 'ABCD2345EFGH6789')} ASAP thanks`, 16)).toBe('ABCD2345EFGH6789'));
});

describe('a pasted list', () => {
    const read = (pasted: string) =>
        readTeamSheet(pasted, []).players.map(({ displayName, birthMonth }) => `${displayName} ${birthMonth}`.trim());

    test.each([
        'Sample One\nSample O’Two-Zoë',
        '\ufeff Sample One \r\n\r\nSample\u00a0 O’Two-Zoë\r\n',
        'U13 squad\n1. Sample One (c)\n2) Sample O’Two-Zoë †',
        'Saturday v Sample CC, meet 9:30\n-----\n• Sample One 🏏\n- Sample O’Two-Zoë - keeper',
        'For Saturday:\n1️⃣ *Sample One*\n10.Sample O’Two-Zoë U13',
        'Sample One, Sample O’Two-Zoë',
        'Sample One;Sample O’Two-Zoë;',
        'Team: Sample One and Sample O’Two-Zoë.',
        '[10/01/2027, 14:02] Sample Coach: Sample One\nSample O’Two-Zoë',
        'First name\tSurname\nSample\tOne\nSample\tO’Two-Zoë',
        'No.\tName\tContact\n1\tSample One\tone@example.org\n2\tSample O’Two-Zoë\t07700 900123',
        'Winter list\nExported,2026-06-01\nName,Role\nSample One,bowler\nSample O’Two-Zoë,batter',
        'Sample One 🏃🏽‍♂️\nSample O’Two-Zoë',
        'One, Sample\nO’Two-Zoë, Sample',
        '"Sample","One"\n"Sample","O’Two-Zoë"',
    ])('gives two names for %j', (pasted) => expect(read(pasted)).toEqual(['Sample One', 'Sample O’Two-Zoë']));

    test.each([
        '3/2014',
        '03.2014',
        '2014-03',
        'March 2014',
        '25/03/2014',
        '4/3/14',
        '2014-03-25',
        '25 Mar 2014',
        '25th March 2014',
        'March 25, 2014',
        '३/२०१४',
    ])('reads the month in %j', (date) => {
        for (const line of [`Sample May ${date}`, `Sample May, ${date}`, `Sample\tMay\t${date}`, `7. Sample May (dob ${date})`])
            expect([line, read(line)]).toEqual([line, ['Sample May Mar 2014']]);
    });

    test('keeps names in any script, initials, and several rows on a line', () => {
        expect(read('नमूना खिलाड़ी\nA. B. Sample\nV Sample\nSample 2')).toEqual([
            'नमूना खिलाड़ी'.normalize(),
            'A. B. Sample',
            'V Sample',
            'Sample 2',
        ]);
        expect(read('Sample A 3/2014, Sample B 5/2013')).toEqual(['Sample A Mar 2014', 'Sample B May 2013']);
    });

    test('leaves a date that makes no sense for the form to refuse', () =>
        expect(read('Sample A 13/2014\nSample B 3/25/2014')).toEqual(['Sample A 13/2014', 'Sample B 3/25/2014']));

    test('guesses no month where a list has the month first, or a spreadsheet has lost its dates', () => {
        expect(read('Sample A 03/12/2014\nSample B 11/25/2012')).toEqual(['Sample A 03/12/2014', 'Sample B 11/25/2012']);
        expect(read('Sample A\t41710')).toEqual(['Sample A 41710']);
    });

    test('names what it leaves out, and tells namesakes apart by their months', () =>
        expect(readTeamSheet('Under 11s\nsample a\nSample B\nSample B\nSample B 3/2014', ['Sample A'])).toEqual({
            players: [
                { displayName: 'Sample B', birthMonth: '' },
                { displayName: 'Sample B', birthMonth: 'Mar 2014' },
            ],
            skipped: ['Under 11s'],
            repeated: ['sample a', 'Sample B'],
        }));
});
