import {
    BALLS_PER_OVER,
    oversText,
    type Plan,
    type PlanWeek,
    shortOvers,
    type Workload,
    WORKLOAD_RULE,
} from '@cricket/shared/training';
import moment from 'moment';
import { fonts, themedSheet } from '../../styles/theme';
import { Caption, LightView } from '../common';

const PLOT_HEIGHT = 72;
const TEXT_HEIGHT = 18;
const AXIS_WIDTH = 34;
const THINNEST_BAR = 2;

interface Bar {
    key: string;
    label: string;
    value: number;
    /** Drawn as an outline. */
    planned?: number | null;
    isNow?: boolean;
    isOver?: boolean;
}

interface Props {
    bars: Bar[];
    /** The line that gives the scale. It is always in view, so a light week looks light. */
    mark: number;
    unit: string;
    format?: (value: number) => string;
    spoken: string;
    testID?: string;
}

function Bars({ bars, mark, unit, format = String, spoken, testID = 'workload' }: Props) {
    const styles = useStyles();
    const top = Math.max(mark, ...bars.flatMap(({ value, planned }) => [value, planned ?? 0]));
    const heightOf = (value: number) => (value ? Math.max(THINNEST_BAR, (PLOT_HEIGHT * value) / top) : 0);
    const small = (text: string, style?: object) => (
        <Caption maxFontSizeMultiplier={1.15} style={[styles.text, style]}>
            {text}
        </Caption>
    );

    return (
        <LightView testID={testID} accessible role="img" aria-label={spoken}>
            <LightView style={styles.plot}>
                <LightView style={[styles.mark, { bottom: heightOf(mark) }]}>{small(format(mark), styles.markText)}</LightView>
                {bars.map(({ key, value, planned, isNow, isOver }) => {
                    const fill = isOver ? styles.over : isNow ? styles.now : styles.past;
                    const height = heightOf(Math.max(value, planned ?? 0));
                    // The figure sits on what it counts, inside the outline if there is room.
                    const figureAt = value && height - heightOf(value) > TEXT_HEIGHT ? heightOf(value) : height;
                    const figure = value || planned;
                    return (
                        <LightView key={key} style={styles.column}>
                            {figure
                                ? small(format(figure), [styles.figure, { bottom: figureAt }, value > 0 && styles.strong])
                                : null}
                            <LightView style={[styles.slot, { height }]}>
                                <LightView style={[styles.bar, fill, { height: heightOf(value) }]} />
                                {planned ? <LightView style={[styles.bar, styles.outline, { height: heightOf(planned) }]} /> : null}
                            </LightView>
                        </LightView>
                    );
                })}
            </LightView>
            <LightView style={styles.labels}>
                {small(unit, styles.unit)}
                {bars.map(({ key, label, isNow }) => (
                    <LightView key={key} style={styles.column}>
                        {small(label, isNow ? styles.strong : undefined)}
                    </LightView>
                ))}
            </LightView>
        </LightView>
    );
}

/** The last 7 days: deliveries against the day's limit, or a batter's shots. */
export function DayBars({ workload: { days, limits, breaches }, shots }: { workload: Workload; shots?: number[] }) {
    const overOn = breaches.filter(({ flag }) => flag !== 'ratio').map(({ date }) => date);
    const bars = days.map(({ date, deliveries }, index) => ({
        key: date,
        label: moment(date).format('dd'),
        value: shots?.[index] ?? deliveries,
        isNow: index === days.length - 1,
        isOver: overOn.includes(date),
    }));
    const spoken = bars.map(({ key, value }) => `${moment(key).format('dddd')} ${value}`).join(', ');
    return (
        <Bars
            bars={bars}
            mark={!shots && limits.oversADay ? limits.oversADay * BALLS_PER_OVER : WORKLOAD_RULE.sessionLimit}
            unit={shots ? 'shots' : 'balls'}
            spoken={`${shots ? 'Shots' : 'Deliveries'} by day: ${spoken}`}
        />
    );
}

const spokenWeek = ({ date, bowled, planned }: PlanWeek) =>
    `from ${moment(date).format('D MMMM')}, ${oversText(bowled)} bowled${planned === null ? '' : ` of ${shortOvers(planned)} planned`}`;

/** Weeks bowled, inside the outlines of what was planned, against the target. */
export function WeekBars({ plan, weeks, testID }: { plan: Plan; weeks: PlanWeek[]; testID?: string }) {
    const now = weeks.indexOf(plan.thisWeek);
    const bars = weeks.map(({ date, bowled, planned }, index) => ({
        key: date,
        label: index === now ? 'Now' : `${index < now ? '−' : '+'}${Math.abs(index - now)}`,
        value: bowled,
        planned,
        isNow: index === now,
    }));
    return (
        <Bars
            bars={bars}
            mark={plan.deliveries}
            unit="overs"
            format={shortOvers}
            testID={testID}
            spoken={`Weeks: ${weeks.map(spokenWeek).join('; ')}`}
        />
    );
}

const useStyles = themedSheet(({ colors, chart }) => ({
    plot: {
        position: 'relative',
        height: PLOT_HEIGHT + TEXT_HEIGHT,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: 4,
        marginLeft: AXIS_WIDTH + 4,
        borderBottomWidth: 1,
        borderColor: colors.outline,
    },
    mark: { position: 'absolute', left: 0, right: 0, borderTopWidth: 1, borderColor: colors.outlineVariant },
    markText: { position: 'absolute', left: -AXIS_WIDTH - 4, top: -TEXT_HEIGHT / 2 },
    column: { position: 'relative', flex: 1, alignItems: 'center' },
    figure: { position: 'absolute', backgroundColor: colors.surface },
    slot: { position: 'relative', width: '100%', maxWidth: 44 },
    bar: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
    past: { backgroundColor: chart.bar },
    now: { backgroundColor: colors.primary },
    over: { backgroundColor: colors.error },
    outline: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
    labels: { flexDirection: 'row', gap: 4, marginTop: 2 },
    unit: { width: AXIS_WIDTH },
    text: { fontSize: 11, lineHeight: TEXT_HEIGHT - 2, fontVariant: ['tabular-nums'] },
    strong: { fontFamily: fonts.semibold },
}));
