import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLive } from '../../hooks/useRecording';
import { usePlayer } from '../../hooks/useWorkload';
import { announcer } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { SensorPill } from '../devices/SensorPill';
import { SimulatorPanel } from '../devices/SimulatorPanel';
import { sensorTitle } from '../devices/labels';
import { BoardActions } from './BoardActions';
import { BoardButton } from './BoardButton';
import { boardSheet } from './boardStyles';
import { ChartBoundary } from './ChartBoundary';
import { EndModal } from './EndModal';
import { LiveChart } from './LiveChart';
import { LiveHeader } from './LiveHeader';
import { LiveMessage } from './LiveMessage';
import { BattingTiles, OversPanel, SpeedPanel } from './Scoreboard';
import { useBallsLeft } from './useBallsLeft';
import { useEndSession } from './useEndSession';
import { useSessionSensors } from './useSessionSensors';

const TWO_COLUMNS_FROM = 700;
/** The readings' share of the width, beside the chart. */
const RAIL_SHARE = { batting: 0.5, bowling: 0.6 };
/** What the header, the tiles and the controls need, without and with a chart in the same column. */
const RESERVED_HEIGHT = { wide: 300, narrow: 460 };
const LARGE_TILE = 42;
const OVERS_SCALE = 1.6;

function SensorPills({ recording }: { recording: Recording }) {
    const styles = useStyles();
    const members = useLive(recording, (live) => live.sensors);
    return (
        <View style={styles.pills}>
            {useSessionSensors(recording).map((sensor) => {
                const member = members.find(({ deviceId, mount }) => deviceId === sensor.id && mount === sensor.mount);
                return <SensorPill key={sensor.id} sensor={sensor} boardTitle={member ? sensorTitle(member) : sensor.name} />;
            })}
        </View>
    );
}

/** One player's full board. */
export function Board({ recording }: { recording: Recording }) {
    const styles = useStyles();
    const status = useLive(recording, (live) => live.status);
    const { type, playerId } = useLive(recording, (live) => live.details);
    const byHand = useLive(recording, ({ deviceIds }) => deviceIds?.length === 0);
    const signedIn = useAppSelector((state) => Boolean(selectProfile(state)));
    // The announcer still has the user's units if their sign-in expires mid-session.
    const units = useAppSelector((state) => selectProfile(state)?.units ?? announcer.units);
    const player = usePlayer(playerId);
    const left = useBallsLeft(recording, player);
    const ending = useEndSession(recording);

    const { width, height } = useWindowDimensions();
    const wide = width >= TWO_COLUMNS_FROM && width > height;
    const columnWidth = wide ? width * RAIL_SHARE[type] : width;
    const spareHeight = height - RESERVED_HEIGHT[wide ? 'wide' : 'narrow'];
    const speedSize = Math.round(Math.max(72, Math.min(columnWidth * 0.3, spareHeight * 0.4)));
    const tileSize = Math.round(Math.max(30, Math.min(columnWidth * 0.09, spareHeight * 0.11)));
    const panel = { recording, units, large: tileSize >= LARGE_TILE };
    // With no speed to show, the overs take its place.
    const overs = byHand
        ? { size: Math.round(Math.min(columnWidth * 0.28, height * 0.2)), large: true }
        : { size: Math.round(tileSize * OVERS_SCALE) };
    const paused = status === 'paused';
    const bowling = type === 'bowling';

    return (
        <SafeAreaView style={styles.screen}>
            <View style={styles.board}>
                <LiveHeader recording={recording} signedIn={signedIn} />
                {/* It fits a small phone. It scrolls only when a sideways phone leaves no room. */}
                <ScrollView
                    testID="live-body"
                    alwaysBounceVertical={false}
                    contentContainerStyle={[styles.body, wide && styles.columns]}
                >
                    <View style={[styles.stack, wide ? { width: columnWidth } : bowling && styles.grows]}>
                        <SensorPills recording={recording} />
                        {bowling ? <OversPanel {...panel} {...overs} left={left} /> : null}
                        {bowling && byHand ? null : (
                            <SpeedPanel
                                {...panel}
                                size={speedSize}
                                paused={status !== 'recording'}
                                targetKmh={player?.targetSpeeds?.[type] ?? null}
                            />
                        )}
                        {bowling ? null : <BattingTiles {...panel} size={tileSize} />}
                    </View>
                    <View style={[styles.stack, wide ? styles.besideRail : !byHand && styles.grows]}>
                        {byHand ? null : (
                            <ChartBoundary>
                                <LiveChart recording={recording} />
                            </ChartBoundary>
                        )}
                        <LiveMessage recording={recording} left={left} />
                        <BoardActions recording={recording} player={player} units={units} />
                        <SimulatorPanel onScoreboard />
                    </View>
                </ScrollView>
                <View style={styles.controls}>
                    <BoardButton
                        kind="filled"
                        icon={paused ? 'play' : 'pause'}
                        label={paused ? 'Resume' : 'Pause'}
                        disabled={status === 'stopped'}
                        onPress={() => recording.setPaused(!paused)}
                    />
                    <BoardButton kind="danger" icon="flag-checkered" label="End" onPress={ending.ask} />
                </View>
                {ending.asking ? <EndModal recording={recording} ending={ending} /> : null}
            </View>
        </SafeAreaView>
    );
}

const useStyles = boardSheet(({ ground }) => ({
    screen: { flex: 1, backgroundColor: ground },
    board: { flex: 1, gap: 6, paddingHorizontal: 10, paddingTop: 4, paddingBottom: 10 },
    body: { flexGrow: 1, gap: 6 },
    columns: { flexDirection: 'row', gap: 10 },
    stack: { gap: 6 },
    grows: { flexGrow: 1 },
    besideRail: { flex: 1, justifyContent: 'flex-end' },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, minHeight: 24 },
    controls: { flexDirection: 'row', gap: 10 },
}));
