import { parseRecording } from '../../src/sensor';

const HEADER = 't_ms,ax,ay,az,gx,gy,gz';
const PLAIN = `${HEADER}\n0,1,2,2048,4,5,-6\n10,1,2,2048,4,5,-7\n`;

test.each([
    ['as written', PLAIN],
    ['with semicolons', PLAIN.replaceAll(',', ';')],
    ['with tabs', PLAIN.replaceAll(',', '\t')],
    ['with a byte-order mark and Windows line ends', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
    ['with a title and empty rows', `Nets, Tuesday\n\n${PLAIN.replace('\n10', '\n\n,,,,,,\n10')}\n`],
    ['with other columns, case and order', '"GZ", Note ,T_MS,ax,ay,az,gx,gy\n-6,"a, b",0,1,2,2048.0,4,5\n-7,,10,1,2,2048,4,5'],
])('reads a recording %s', (_name, text) => {
    expect(parseRecording(text)).toEqual([
        { t: 0, ax: 1, ay: 2, az: 2048, gx: 4, gy: 5, gz: -6 },
        { t: 10, ax: 1, ay: 2, az: 2048, gx: 4, gy: 5, gz: -7 },
    ]);
});

test.each([
    ['', /empty/],
    [HEADER, /no samples/],
    ['0,1,2,3,4,5,6', /no header/],
    ['t_ms,ax,ay,az,gx,gy\n0,1,2,3,4,5', /line 1: .*gz/],
    [`${HEADER},ax\n`, /ax exactly once/],
    [`Title\n${PLAIN}\n20,1,2,3`, /line 6: gx is missing/],
    [`${PLAIN}20,1,2,x,4,5,6`, /line 4: az is "x"/],
    [`${PLAIN}20,0.02,0,1,4,5,6`, /line 4: ax is 0.02, but raw counts/],
    [`${PLAIN}20,0,0,40000,4,5,6`, /line 4: az is 40000/],
    [`${PLAIN}20,0,02,0,1,4,5,6`, /line 4: the row has 8 values/],
    [`${HEADER.replaceAll(',', ';')}\n0;0,02;0;1;4;5;6`, /ax is 0,02, but raw counts/],
    [`${HEADER}\n0,0,0,1,900,0,0\n10,0,0,1,900,0,0`, /not raw counts/],
    [`${HEADER}\n0,0,0,2048,0,0,0\n0.01,0,0,2048,0,0,0`, /not in milliseconds/],
    [`${HEADER}\n0,0,0,2048,0,0,0\n10000,0,0,2048,0,0,0`, /not in milliseconds/],
])('refuses %j and names the cause', (text, cause) => expect(() => parseRecording(text)).toThrow(cause));
