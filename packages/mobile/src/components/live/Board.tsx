import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLive } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { scoreboard } from '../../styles/theme';
import { SensorPill } from '../devices/SensorPill';
import { SimulatorPanel } from '../devices/SimulatorPanel';
import { BoardButton } from './BoardButton';
import { ChartBoundary } from './ChartBoundary';
import { EndModal } from './EndModal';
import { LiveChart } from './LiveChart';
import { LiveHeader } from './LiveHeader';
import { LiveMessage } from './LiveMessage';
import { Scoreboard } from './Scoreboard';
import { useEndSession } from './useEndSession';
import { useSessionSensors } from './useSessionSensors';

const TWO_COLUMNS_FROM = 700;
const RAIL_SHARE = 0.5;
/** What the header, the tiles and the controls need, without and with a chart in the same column. */
const RESERVED_HEIGHT = { wide: 300, narrow: 460 };

function SensorPills({ recording }: { recording: Recording }) {
    return (
        <View style={styles.pills}>
            {useSessionSensors(recording).map((sensor) => (
                <SensorPill key={sensor.id} sensor={sensor} scoreboard />
            ))}
        </View>
    );
}

/** One player's full board. */
export function Board({ recording }: { recording: Recording }) {
    const status = useLive(recording, (live) => live.status);
    const signedIn = useAppSelector((state) => Boolean(selectProfile(state)));
    const ending = useEndSession(recording);
    const { width, height } = useWindowDimensions();
    const wide = width >= TWO_COLUMNS_FROM && width > height;
    const columnWidth = wide ? width * RAIL_SHARE : width;
    const spareHeight = height - RESERVED_HEIGHT[wide ? 'wide' : 'narrow'];
    const speedSize = Math.round(Math.max(72, Math.min(columnWidth * 0.3, spareHeight * 0.4)));
    const tileSize = Math.round(Math.max(30, Math.min(columnWidth * 0.09, spareHeight * 0.11)));
    const paused = status === 'paused';

    return (
        <SafeAreaView style={styles.screen}>
            <View style={styles.board}>
                <LiveHeader recording={recording} signedIn={signedIn} />
                {/* It fits a small phone. It scrolls only when large text or a sideways phone leaves no room. */}
                <ScrollView
                    testID="live-body"
                    alwaysBounceVertical={false}
                    contentContainerStyle={[styles.body, wide && styles.columns]}
                >
                    <View style={[styles.stack, wide && { width: columnWidth }]}>
                        <SensorPills recording={recording} />
                        <Scoreboard
                            recording={recording}
                            paused={status !== 'recording'}
                            speedSize={speedSize}
                            tileSize={tileSize}
                        />
                    </View>
                    <View style={[styles.stack, styles.main, wide && styles.besideRail]}>
                        <ChartBoundary>
                            <LiveChart recording={recording} />
                        </ChartBoundary>
                        <LiveMessage recording={recording} signedIn={signedIn} />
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

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: scoreboard.ground },
    board: { flex: 1, gap: 6, paddingHorizontal: 10, paddingTop: 4, paddingBottom: 10 },
    body: { flexGrow: 1, gap: 6 },
    columns: { flexDirection: 'row', gap: 10 },
    stack: { gap: 6 },
    main: { flexGrow: 1 },
    besideRail: { flex: 1 },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, minHeight: 24 },
    controls: { flexDirection: 'row', gap: 10 },
});
