import { type Measure, MEASURES, type MotionEvent, type Session, type Units } from '@cricket/shared/contract';
import { formatMeasure, formatSpeed, MEASURE_NAMES, measureOf, UNIT_LABEL, USUAL_DAYS, usualOf } from '@cricket/shared/training';
import { Text, View } from 'react-native';
import { fonts, themedSheet } from '../../styles/theme';
import { Caption, Section } from '../common';
import { TYPE_WORDS } from '../history/sessionText';

interface Props {
    session: Session;
    like: Session[];
    event: MotionEvent;
    units: Units;
    isOwn: boolean;
}

export function SwingFigures({ session, like, event, units, isOwn }: Props) {
    const styles = useStyles();
    const { type } = session;
    const { mount, clipped, estimatedSpeedKmh, technique } = event;
    const isLikeTheRest = mount === session.mainMount;
    // A first session has no usual, so its swings stand beside its own average.
    const compared = !isLikeTheRest ? [] : like.length ? like : [session];
    const usual = usualOf(compared);
    const usualHeading = like.length === 0 ? 'This session' : `${isOwn ? 'Your' : 'Their'} usual`;
    const { one, speed } = TYPE_WORDS[type];

    const format = (value: number | null, measure: Measure) =>
        measure === 'speedKmh' ? formatSpeed(value, units) : formatMeasure(value, measure, units);
    const ownText = (measure: Measure) => {
        const text = format(measureOf(event, measure), measure);
        return measure === 'speedKmh' && clipped ? `${estimatedSpeedKmh === undefined ? '≥' : '~'}${text}` : text;
    };
    const usualText = (measure: Measure) => {
        const isEstimate = measure === 'speedKmh' && measure in usual && compared.some(({ clippedCount }) => clippedCount > 0);
        return `${isEstimate ? '~' : ''}${format(usual[measure] ?? null, measure)}`;
    };
    const limit = `${formatSpeed(event.peakSpeedKmh, units)} ${UNIT_LABEL[units]}`;
    const remarks = [
        clipped && `It passed the sensor's range at ${limit}${estimatedSpeedKmh === undefined ? '' : ', so ~ marks an estimate'}.`,
        type === 'batting' && mount !== 'bat' && `From the ${mount}, these figures and the replay describe the hands, not the bat.`,
        type === 'bowling' && mount !== 'bat' && `From the ${mount}, these figures describe the hand and arm, not the ball.`,
        technique === undefined && 'Its technique is measured once its motion has reached the server.',
        technique === null && 'No motion was kept to measure its technique from.',
        isLikeTheRest
            ? like.length > 0 && `Usual is the average of similar sessions in the ${USUAL_DAYS} days before.`
            : 'Most of this session came from another sensor, which reads differently.',
    ];

    return (
        <Section>
            <View testID="swing-figures">
                <View aria-hidden style={styles.row}>
                    <View style={styles.name} />
                    <Caption style={styles.figure}>{`This ${one}`}</Caption>
                    <Caption style={styles.figure}>{usualHeading}</Caption>
                </View>
                {MEASURES.filter((measure) => type === 'batting' || measure !== 'backliftDeg').map((measure) => {
                    const name = measure === 'speedKmh' ? `${speed}, ${UNIT_LABEL[units]}` : MEASURE_NAMES[measure];
                    return (
                        <View
                            key={measure}
                            accessible
                            role="group"
                            aria-label={`${name}: ${ownText(measure)}. ${usualHeading}: ${usualText(measure)}`}
                            style={[styles.row, styles.ruled]}
                        >
                            <Text style={[styles.text, styles.name]}>{name}</Text>
                            <Text style={[styles.text, styles.figure, styles.own]}>{ownText(measure)}</Text>
                            <Text style={[styles.text, styles.figure, styles.usual]}>{usualText(measure)}</Text>
                        </View>
                    );
                })}
            </View>
            {remarks.some(Boolean) && <Caption>{remarks.filter(Boolean).join(' ')}</Caption>}
        </Section>
    );
}

const useStyles = themedSheet(({ colors }) => ({
    row: { flexDirection: 'row', alignItems: 'center', paddingBottom: 7 },
    ruled: { borderColor: colors.outlineVariant, borderTopWidth: 1, paddingTop: 7 },
    text: { color: colors.onSurface, fontFamily: fonts.regular, fontSize: 14, fontVariant: ['tabular-nums'] },
    name: { flex: 4.5 },
    figure: { flex: 3, textAlign: 'right' },
    own: { fontFamily: fonts.semibold },
    usual: { color: colors.onSurfaceVariant },
}));
