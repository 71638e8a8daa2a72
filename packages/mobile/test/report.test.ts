import { DAY_MS, dayOfDate } from '@cricket/shared/training';
import { reportHtml } from '../src/components/export/report';
import { squadCsv } from '../src/components/export/squadCsv';

const today = dayOfDate('2027-01-10');
const junior = { displayName: 'Sample Junior', birthMonth: '2016-10', usualWeeklyDeliveries: 24 };
const spell = (daysAgo: number, more) => ({
    id: `${daysAgo}`,
    type: 'bowling',
    startedAt: new Date((today - daysAgo + 0.5) * DAY_MS).toISOString(),
    utcOffsetMin: 0,
    eventCount: 0,
    missedDeliveries: 0,
    clippedCount: 0,
    ...more,
});
const report = (more) =>
    reportHtml({ player: junior, sessions: [], today, units: 'kmh', author: 'Sample Coach', comment: '', ...more });
const rowsOf = (html: string) => html.match(/<tr>.*?<\/tr>/g).map((row) => row.split(/<.*?>/).filter(Boolean).join('|'));

test('the report gives four weeks of overs against the limits, and speeds of measured balls only', () => {
    const html = report({
        sessions: [
            spell(1, { eventCount: 6, avgPeakSpeedKmh: 50, bestPeakSpeedKmh: 55 }),
            spell(3, { eventCount: 12, avgPeakSpeedKmh: 56, bestPeakSpeedKmh: 60 }),
            spell(5, { source: 'manual', missedDeliveries: 8 }),
            spell(21, { missedDeliveries: 26 }),
            spell(28, { missedDeliveries: 24 }),
        ],
    });
    expect(html).toContain('Under 11');
    expect(html).toContain('2 overs a spell, 4 overs a day, 3 days in 7, 2 days in a row');
    expect(rowsOf(html)).toEqual([
        'Week|Mon|Tue|Wed|Thu|Fri|Sat|Sun|Total|Flags',
        '14 Dec to 20 Dec|·|·|·|·|·|·|4.2 !|4.2|over the day’s limit',
        '21 Dec to 27 Dec|·|·|·|·|·|·|·|0|none',
        '28 Dec to 3 Jan|·|·|·|·|·|·|·|0|none',
        '4 Jan to 10 Jan|·|1.2|·|2|·|1|·|4.2|sharp rise',
        'Week|Sessions|Deliveries measured|Average|Best',
        '14 Dec to 20 Dec|0|0|–|–',
        '21 Dec to 27 Dec|0|0|–|–',
        '28 Dec to 3 Jan|0|0|–|–',
        '4 Jan to 10 Jan|2|18|54.0|60.0',
    ]);
});

test("users' text stays text in the report and in the squad's CSV", () => {
    const markup = '<img src=x>';
    const html = report({ player: { ...junior, displayName: markup }, author: markup, comment: `${markup} & more` });
    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=x&gt; &amp; more');

    const load = { today: '2027-01-10', deliveriesByDay: [0, 0, 12, 0, 0, 0, 14], deliveriesLast7Days: 26, ballsLeftToday: 10 };
    const [, row] = squadCsv([{ ...load, displayName: '=Sample, রহিম', ageGroup: 'U11', ratio: 1.51, flag: 'ratio' }]).split(
        '\r\n'
    );
    expect(row).toBe('"\'=Sample, রহিম",Under 11,2027-01-10,0,0,12,0,0,0,14,26,10,1.51,sharp rise');
});
