import { profileFormSchema, toFormValues, toProfileInput } from '../../src/components/profile/profileFormValues';
import { AccountRig } from './accountRig';

const { profile } = new AccountRig();
const typed = (usualWeeklyOvers: string) => ({ ...toFormValues(profile), usualWeeklyOvers });

test.each([
    ['', null],
    ['0', 0],
    [' 12 ', 72],
    ['2.2', 14],
    ['2,5', 17],
    ['১২.৩', 75],
    ['200', 1200],
])('%j overs are %j deliveries', (overs, deliveries) => {
    expect(toProfileInput(profileFormSchema.validateSync(typed(overs)), profile).usualWeeklyDeliveries).toBe(deliveries);
});

test.each(['2.6', '-1', '200.1', 'ten'])('%j overs are refused, unless the field is hidden', (overs) => {
    expect(profileFormSchema.isValidSync(typed(overs))).toBe(false);
    expect(profileFormSchema.isValidSync({ ...typed(overs), primarySkill: 'batting' })).toBe(true);
});

test.each([{ role: 'coach' }, { primarySkill: 'batting' }] as const)(
    'overs typed before choosing %j are not saved unseen',
    (choice) => {
        expect(toProfileInput({ ...typed('12'), ...choice }, profile).usualWeeklyDeliveries).toBeNull();
    }
);

test('an untouched form saves the same week', () => {
    expect(toProfileInput(toFormValues({ ...profile, usualWeeklyDeliveries: 75 }), profile).usualWeeklyDeliveries).toBe(75);
});

test('changing the primary skill keeps the usual overs', () => {
    const bowler = { ...profile, usualWeeklyDeliveries: 75 };
    expect(toProfileInput({ ...toFormValues(bowler), primarySkill: 'batting' }, bowler).usualWeeklyDeliveries).toBe(75);
});

test.each(['3/2014', '03-2014', ' 2014-03 ', '032014', 'march 2014', 'Mar, 2014', '৩/২০১৪'])(
    '%j is a month of birth',
    (birthMonth) => {
        const input = toProfileInput(profileFormSchema.validateSync({ ...typed(''), birthMonth }), profile);
        expect([input.birthMonth, toFormValues(input).birthMonth]).toEqual(['2014-03', 'Mar 2014']);
    }
);

test.each([
    ['13/2014', /a month and a year/],
    ['3/14', /a month and a year/],
    ['2014', /a month and a year/],
    ['3/2999', /future/],
    ['3/1814', /before 1920/],
])('a month of birth of %j is refused with its cause', (birthMonth, cause) => {
    expect(() => profileFormSchema.validateSync({ ...typed(''), birthMonth })).toThrow(cause);
});

test('the form leaves limits and target alone', () => {
    const bowler = { ...profile, weeklyTarget: { deliveries: 60, since: '2027-01-04' }, bowlingLimits: null };
    const input = toProfileInput(profileFormSchema.validateSync(toFormValues(bowler)), bowler);
    expect(Object.keys(input).filter((field) => /Target|Limits/.test(field))).toEqual([]);
});
