// Names are matched in lower case, with only their letters and digits. A unit in a header always wins over one given here.

/** `linear` is acceleration with gravity taken out. */
export type Role = 'gyroscope' | 'acceleration' | 'linear' | 'gravity';

export interface InstrumentRule {
    role: Role;
    /** The three columns' name without its axis. */
    stem: RegExp;
    /** What the maker documents, where the header does not say. */
    unit?: string;
    /** The file's name, where the header does not tell instruments apart. */
    file?: RegExp;
}

export interface Format {
    name: string;
    /** Columns that only this format has. */
    marks?: string[];
    /** A file that only this format comes with. */
    beside?: RegExp;
    /** Files that look like this format and are not. */
    notFile?: RegExp;
    /** In order of preference. */
    times: { name: RegExp; unit?: string }[];
    /** For each role the first that fits is used. */
    instruments: InstrumentRule[];
    /** Apple's devices give −1 g upward. */
    upsideDown?: 'always' | 'onIphone';
    /** The times say when rows reached a computer, not when they were measured. */
    arrivalTimes?: boolean;
    /** The column that tells sensors apart. */
    device?: RegExp;
}

const BARE = /^$/;

const ANY_TIME = [{ name: /^(t|time|timestamp|epoch|elapsed|elapsedtime|timeelapsed|datetime|sampletime|unixtime)$/ }];

const ANY_INSTRUMENT: InstrumentRule[] = [
    { role: 'gyroscope', stem: /^(g|w|as|omega|gyr|gyro|gyroscope|angular(velocity|rate|speed)|angvel|rotationrate)$/ },
    { role: 'gyroscope', stem: BARE, file: /gyr/ },
    { role: 'linear', stem: /^(lin|linear|user|free)acc(el|eleration|elerometer)?$/ },
    { role: 'linear', stem: BARE, file: /linear/ },
    { role: 'gravity', stem: /^grav(ity)?$/ },
    { role: 'gravity', stem: BARE, file: /gravity/ },
    { role: 'acceleration', stem: /^gf$/, unit: 'g' },
    { role: 'acceleration', stem: /^(a|(total|accelerometer)?acc(el|eleration|elerometer)?)$/ },
    { role: 'acceleration', stem: BARE, file: /acc/ },
    // Columns named only X, Y and Z, which their unit alone tells apart.
    { role: 'gyroscope', stem: BARE, unit: 'stated' },
    { role: 'acceleration', stem: BARE, unit: 'stated' },
];

const SENSOR_LOGGER_TIMES = [
    { name: /^secondselapsed$/, unit: 's' },
    { name: /^time$/, unit: 'ns' },
];

const sensorLoggerFiles = (prefix: string): InstrumentRule[] => [
    { role: 'gyroscope', stem: BARE, unit: 'rad/s', file: new RegExp(`${prefix}gyroscope`) },
    { role: 'acceleration', stem: BARE, unit: 'm/s2', file: new RegExp(`${prefix}totalacceleration`) },
    { role: 'linear', stem: BARE, unit: 'm/s2', file: new RegExp(`${prefix}accelerometer`) },
    { role: 'gravity', stem: BARE, unit: 'm/s2', file: new RegExp(`${prefix}gravity`) },
];

/** The app's own format, which is taken sample for sample. */
export const RAW_COUNTS: Format = {
    name: 'Raw counts',
    times: [{ name: /^t$/ }],
    instruments: [
        { role: 'gyroscope', stem: /^g$/ },
        { role: 'acceleration', stem: /^a$/ },
    ],
};

/** A file has the first format that fits. Where files have several, the first wins, so a watch's come before its phone's. */
export const FORMATS: Format[] = [
    {
        name: 'Sensor Logger (watch)',
        marks: ['secondselapsed', 'rotationratex'],
        notFile: /headphone/,
        times: SENSOR_LOGGER_TIMES,
        instruments: [
            { role: 'gyroscope', stem: /^rotationrate$/, unit: 'rad/s' },
            { role: 'linear', stem: /^acceleration$/, unit: 'g' },
            { role: 'gravity', stem: /^gravity$/, unit: 'g' },
        ],
        upsideDown: 'always',
    },
    {
        name: 'Sensor Logger (watch)',
        marks: ['secondselapsed'],
        notFile: /uncalibrated/,
        times: SENSOR_LOGGER_TIMES,
        instruments: sensorLoggerFiles('watch'),
    },
    {
        name: 'Sensor Logger (phone)',
        marks: ['secondselapsed'],
        notFile: /uncalibrated/,
        times: SENSOR_LOGGER_TIMES,
        instruments: sensorLoggerFiles(''),
        upsideDown: 'onIphone',
    },
    {
        name: 'SensorLog',
        marks: ['motionrotationratex'],
        times: [{ name: /^motiontimestampsincereboot$/, unit: 's' }, { name: /^loggingtime$/ }],
        instruments: [
            { role: 'gyroscope', stem: /^motionrotationrate$/, unit: 'rad/s' },
            { role: 'linear', stem: /^motionuseracceleration$/, unit: 'g' },
            { role: 'gravity', stem: /^motiongravity$/, unit: 'g' },
        ],
        upsideDown: 'always',
    },
    {
        name: 'SensorLog',
        marks: ['gyrorotationx'],
        times: [{ name: /^gyrotimestampsincereboot$/, unit: 's' }, { name: /^loggingtime$/ }],
        instruments: [
            { role: 'gyroscope', stem: /^gyrorotation$/, unit: 'rad/s' },
            { role: 'acceleration', stem: /^accelerometeracceleration$/, unit: 'g' },
        ],
        upsideDown: 'always',
    },
    ...['devicename', 'address'].map((device) => ({
        name: 'WitMotion',
        marks: [device, 'anglex'],
        times: [{ name: /^time$/ }],
        instruments: ANY_INSTRUMENT,
        arrivalTimes: true,
        device: new RegExp(`^${device}$`),
    })),
    {
        name: 'phyphox',
        beside: /meta\/device\.csv$/,
        times: [{ name: /^(t|time)$/, unit: 's' }],
        instruments: ANY_INSTRUMENT,
    },
    { name: 'CSV', times: [...ANY_TIME, { name: /^secondselapsed$/, unit: 's' }], instruments: ANY_INSTRUMENT },
];

/** What is known not to be a CSV, by how it starts or by a name in its zip. */
export const NOT_READ: { start?: RegExp; file?: RegExp; what: string }[] = [
    { file: /(^|\/)xl\/workbook\.|\.xls$|(^|\/)content\.xml$/i, what: 'a spreadsheet workbook' },
    { start: /^\s*(\[\s*[{[\]]|\{\s*["}])/, what: 'JSON' },
    { start: /^\s*</, what: 'XML' },
    // eslint-disable-next-line no-control-regex
    { start: /^Ua[^]{0,100}[\0-\x08]/, what: "a WitMotion memory card's binary log" },
    // eslint-disable-next-line no-control-regex
    { start: /^[^]{0,1000}[\0-\x08]/, what: 'a binary file' },
];
