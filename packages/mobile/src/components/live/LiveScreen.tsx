import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { recorder } from '../../services/recorder/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { type LiveFrame, selectKeptId, selectLiveFrame } from '../../state/recording/recordingSlice';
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

export function LiveScreen() {
    const router = useRouter();
    const live = useAppSelector(selectLiveFrame, shallowEqual);
    const keptId = useAppSelector(selectKeptId);
    const over = live === null;

    // However the recording ends, by End or by the time limit, this is the one way out.
    useFocusEffect(
        useCallback(() => {
            if (over && keptId) router.replace(`/session/${keptId}`);
            else if (over) router.dismissTo('/');
        }, [over, keptId, router])
    );

    return <SafeAreaView style={styles.screen}>{live ? <Board live={live} /> : null}</SafeAreaView>;
}

function SensorPills({ live }: { live: LiveFrame }) {
    return (
        <View style={styles.pills}>
            {useSessionSensors(live.sensors).map((sensor) => (
                <SensorPill key={sensor.id} sensor={sensor} scoreboard />
            ))}
        </View>
    );
}

function Board({ live }: { live: LiveFrame }) {
    const signedIn = useAppSelector((state) => Boolean(selectProfile(state)));
    const ending = useEndSession(live.details);
    const { width, height } = useWindowDimensions();
    const wide = width >= TWO_COLUMNS_FROM && width > height;
    const columnWidth = wide ? width * RAIL_SHARE : width;
    const spareHeight = height - RESERVED_HEIGHT[wide ? 'wide' : 'narrow'];
    const speedSize = Math.round(Math.max(72, Math.min(columnWidth * 0.3, spareHeight * 0.4)));
    const tileSize = Math.round(Math.max(30, Math.min(columnWidth * 0.09, spareHeight * 0.11)));
    const paused = live.status === 'paused';

    return (
        <View style={styles.board}>
            <LiveHeader live={live} signedIn={signedIn} />
            {/* It fits a small phone. It scrolls only when large text or a sideways phone leaves no room. */}
            <ScrollView
                testID="live-body"
                alwaysBounceVertical={false}
                contentContainerStyle={[styles.body, wide && styles.columns]}
            >
                <View style={[styles.stack, wide && { width: columnWidth }]}>
                    <SensorPills live={live} />
                    <Scoreboard
                        type={live.details.type}
                        paused={live.status !== 'recording'}
                        speedSize={speedSize}
                        tileSize={tileSize}
                    />
                </View>
                <View style={[styles.stack, styles.main, wide && styles.besideRail]}>
                    <ChartBoundary>
                        <LiveChart sensors={live.sensors} />
                    </ChartBoundary>
                    <LiveMessage live={live} signedIn={signedIn} />
                    <SimulatorPanel onScoreboard />
                </View>
            </ScrollView>
            <View style={styles.controls}>
                <BoardButton
                    kind="filled"
                    icon={paused ? 'play' : 'pause'}
                    label={paused ? 'Resume' : 'Pause'}
                    disabled={live.status === 'stopped'}
                    onPress={() => (paused ? recorder.resume() : recorder.pause())}
                />
                <BoardButton kind="danger" icon="flag-checkered" label="End" onPress={ending.ask} />
            </View>
            {ending.asking ? <EndModal details={live.details} ending={ending} /> : null}
        </View>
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
