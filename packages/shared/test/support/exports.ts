// Writes simulated motion as other tools export it.
import { COUNTS_PER_DPS, COUNTS_PER_G, type Sample, STANDARD_GRAVITY } from '../../src/sensor';
import { SimulatedMotion } from '../../src/simulation';

export const STARTED_AT_MS = Date.UTC(2026, 4, 12, 17, 30);

/** A swing every `everyMs`, starting after two seconds. */
export function* simulatedNets(swings: number, everyMs = 3000): Generator<Sample> {
    const motion = new SimulatedMotion({ mount: 'wrist', seed: 3 });
    for (let t = 0; t < swings * everyMs + 1000; t += 10) {
        if (t % everyMs === 2000) motion.swing({ peakDps: 1000 + ((t / 10) % 470), durationMs: 150 });
        yield { t, ...motion.next() };
    }
}

const dps = ({ gx, gy, gz }) => [gx, gy, gz].map((count) => count / COUNTS_PER_DPS);
const radians = (sample) => dps(sample).map((value) => (value * Math.PI) / 180);
const g = ({ ax, ay, az }) => [ax, ay, az].map((count) => count / COUNTS_PER_G);
const times = (factor, values) => values.map((value) => value * factor);
const GRAVITY = [2, 3, 6].map((part) => part / 7);
const linear = (sample) => g(sample).map((value, axis) => value - GRAVITY[axis]);
const epochNs = ({ t }) => `${STARTED_AT_MS + t}000000`;
const xyz = (name) => ['X', 'Y', 'Z'].map((axis) => name.replace('?', axis));
const table = (header, samples, row) => `${[header.flat(), ...samples.map((sample) => row(sample).flat())].join('\n')}\n`;

const WRIST_HEADER = ['time', 'seconds_elapsed', ...['rotationRate?', 'gravity?', 'acceleration?'].flatMap(xyz)];
const wristRow = (sample) => [
    epochNs(sample),
    0.17 + sample.t / 1000,
    radians(sample),
    times(-1, GRAVITY),
    times(-1, linear(sample)),
];
const ORIENTATION = ['quaternionW', ...xyz('quaternion?'), 'pitch', 'roll', 'yaw'];
const orientation = ({ t }) => ORIENTATION.map((_, column) => Math.sin(t + column));

function sensorLoggerPhone(samples, sign) {
    const file = (values, rows = samples) =>
        table(['time,seconds_elapsed,z,y,x'], rows, (sample) => [epochNs(sample), sample.t / 1000, values(sample).reverse()]);
    return {
        'Accelerometer.csv': file((sample) => times(sign * STANDARD_GRAVITY, linear(sample))),
        'Gravity.csv': file(() => times(sign * STANDARD_GRAVITY, GRAVITY)),
        'Gyroscope.csv': file(radians),
        'GyroscopeUncalibrated.csv': file(() => [1, 1, 1]),
        'Magnetometer.csv': file(() => [20, 30, 40]),
        'Location.csv': 'time,seconds_elapsed,latitude,longitude\n1,0,51.529,-0.173\n',
        'Metadata.csv': `version,platform,standardisation\n3,${sign < 0 ? 'ios' : 'android'},false\n`,
    };
}

/** Each gives the files of one export, by name. */
export const EXPORTS: Record<string, (samples: Sample[]) => Record<string, string>> = {
    counts: (samples) => ({
        'nets.csv': table(['t_ms,ax,ay,az,gx,gy,gz'], samples, ({ t, ax, ay, az, gx, gy, gz }) => [t, ax, ay, az, gx, gy, gz]),
    }),
    watch: (samples) => ({ 'WristMotion.csv': table(WRIST_HEADER, samples, wristRow) }),
    watchWithOrientation: (samples) => ({
        'WristMotion.csv': table([WRIST_HEADER, ORIENTATION], samples, (sample) => [...wristRow(sample), orientation(sample)]),
    }),
    android: (samples) => sensorLoggerPhone(samples, 1),
    iphone: (samples) => sensorLoggerPhone(samples, -1),
    phyphox: (samples) => {
        const file = (name, values) =>
            table(['"Time (s)"', xyz(`"${name}"`)], samples, (sample) =>
                [sample.t / 1000, ...values(sample)].map((value) => value.toExponential(9).toUpperCase())
            );
        return {
            'Accelerometer.csv': file('? (m/s^2)', (sample) => times(STANDARD_GRAVITY, g(sample))),
            'Linear Accelerometer.csv': file('? (m/s^2)', (sample) => times(STANDARD_GRAVITY, linear(sample))),
            'Gyroscope.csv': file('? (rad/s)', radians),
            'meta/device.csv': '"property","value"\n"version","1.1.11"\n',
            'meta/time.csv': `"event","experiment time","system time"\n"START",0.0E0,${(STARTED_AT_MS / 1000).toExponential()}\n`,
        };
    },
    sensorLog: (samples) => ({
        'log.csv': table(
            [
                'loggingTime(txt),locationLatitude(WGS84),motionTimestamp_sinceReboot(s)',
                ...['motionRotationRate?(rad/s)', 'motionUserAcceleration?(G)', 'motionGravity?(G)'].map(xyz),
                'label',
            ],
            samples,
            (sample) => [
                new Date(STARTED_AT_MS + sample.t + 7_200_000).toISOString().replace('Z', '+02:00'),
                [51.529, 3900 + sample.t / 1000],
                radians(sample),
                times(-1, linear(sample)),
                times(-1, GRAVITY),
                0,
            ]
        ),
    }),
    // Rows reach the computer four at a time, and the recording runs past midnight.
    witMotion: (samples) => ({
        'data.csv': table(
            ['\ufeffTime,Device name,Chip Time()', ...['Acceleration ?(g)', 'Angular velocity ?(°/s)', 'Angle ?(°)'].map(xyz)],
            samples,
            (sample) => [
                ` ${new Date(86_398_000 + sample.t - (sample.t % 40)).toISOString().slice(11, 23)}`,
                'WT901, 2015-1-1 1:0:53.300',
                [...g(sample), ...dps(sample)].map((value) => ` ${value.toFixed(4)}`),
                '0,0,0,',
            ]
        ),
    }),
    plain: (samples) => ({
        'plain.csv': table(['Time (s)', xyz('Gyro ? (deg/s)'), xyz('Acc ? (g)')], samples, (sample) => [
            sample.t / 1000,
            [...dps(sample), ...g(sample)].map((value) => value.toFixed(4)),
        ]),
    }),
};
