import { UNIT_LABEL } from '@cricket/shared/training';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { type LayoutRectangle, Pressable, ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { IconButton } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Net } from '../../db/recordingTypes';
import { useLiveAll } from '../../hooks/useRecording';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { announcer } from '../../services/recorder/instance';
import { PLAYERS_A_NET } from '../../services/recorder/recorder';
import type { Recording } from '../../services/recorder/recording';
import { selectProfile } from '../../state/account/accountSlice';
import { selectMuted } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { fonts } from '../../styles/theme';
import { SimulatorPanel } from '../devices/SimulatorPanel';
import { BoardButton } from '../live/BoardButton';
import { BoardOptions } from '../live/BoardOptions';
import { boardSheet, boardStyles, MAX_TEXT_SCALE, useBoardColours } from '../live/boardStyles';
import { Elapsed } from '../live/Elapsed';
import { distinctName } from '../players/playerNames';
import { AddPlayer, EndNets, PlayerOptions } from './NetDialogs';
import { netClock, tileLayout, TILE_GAP } from './netLayout';
import { NetMessage } from './NetMessage';
import { NetTile } from './NetTile';

/** Live for a whole net: a tile for each player. */
export function NetBoard({ net, recordings }: { net: Net; recordings: readonly Recording[] }) {
    const styles = useStyles();
    const colours = useBoardColours();
    const profile = useAppSelector(selectProfile);
    const muted = useAppSelector(selectMuted);
    const { data: roster = [] } = useTodaysRoster();
    const [dialog, setDialog] = useState<'add' | 'end' | null>(null);
    const [optionsFor, setOptionsFor] = useState<Recording | null>(null);
    const window = useWindowDimensions();
    const [area, setArea] = useState<Pick<LayoutRectangle, 'width' | 'height'>>(window);
    const allPaused = useLiveAll(recordings, (all) => all.every(({ status }) => status === 'paused'));
    const clock = useMemo(() => netClock(net), [net]);

    // The announcer still has the user's units if their sign-in expires meanwhile.
    const units = profile?.units ?? announcer.units;
    const canAdd = Boolean(profile) && recordings.length < PLAYERS_A_NET;
    const { shape, columns, height, speedSize } = tileLayout(recordings.length, area);
    const cell = { width: `${100 / columns}%`, minHeight: height, padding: TILE_GAP / 2 } as const;
    const playerOf = ({ details }: Recording) => roster.find(({ id }) => id === details.playerId);
    const nameOf = (recording: Recording) => {
        const player = playerOf(recording);
        return player ? distinctName(player, roster) : recording.details.playerName;
    };
    const headerButton = { iconColor: colours.chalk, style: styles.headerButton };

    return (
        <SafeAreaView style={styles.screen}>
            <View style={styles.board}>
                <View style={styles.header}>
                    {profile ? (
                        <IconButton
                            {...headerButton}
                            icon="chevron-down"
                            accessibilityLabel="Back to the app"
                            onPress={() => router.dismissTo('/')}
                        />
                    ) : null}
                    <View style={styles.fill}>
                        <Text role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.title}>
                            {recordings[0].details.label || 'Nets'}
                        </Text>
                        <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.detail}>
                            <Elapsed of={clock} style={styles.clock} /> · {UNIT_LABEL[units]}
                        </Text>
                    </View>
                    {canAdd ? (
                        <IconButton
                            {...headerButton}
                            icon="account-plus"
                            accessibilityLabel="Add a player"
                            onPress={() => setDialog('add')}
                        />
                    ) : null}
                    <IconButton
                        {...headerButton}
                        icon={muted ? 'volume-off' : 'volume-high'}
                        accessibilityLabel={muted ? 'Unmute' : 'Mute'}
                        onPress={() => announcer.setMuted(!muted)}
                    />
                    <BoardOptions />
                </View>
                <ScrollView
                    testID="net-tiles"
                    alwaysBounceVertical={false}
                    onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
                    style={styles.area}
                    contentContainerStyle={styles.tiles}
                >
                    {recordings.map((recording) => (
                        <View key={recording.id} style={cell}>
                            <NetTile
                                recording={recording}
                                name={nameOf(recording)}
                                player={playerOf(recording)}
                                units={units}
                                shape={shape}
                                speedSize={speedSize}
                                onOptions={setOptionsFor}
                            />
                        </View>
                    ))}
                    {canAdd && recordings.length % columns > 0 ? (
                        <View style={cell}>
                            <Pressable
                                role="button"
                                onPress={() => setDialog('add')}
                                style={({ pressed }) => [styles.spare, pressed && boardStyles.pressed]}
                            >
                                <Text style={styles.title}>+ Add a player</Text>
                            </Pressable>
                        </View>
                    ) : null}
                </ScrollView>
                <NetMessage recordings={recordings} />
                <SimulatorPanel onScoreboard />
                <View style={styles.controls}>
                    <BoardButton
                        kind="filled"
                        icon={allPaused ? 'play' : 'pause'}
                        label={allPaused ? 'Resume all' : 'Pause all'}
                        onPress={() => recordings.forEach((recording) => recording.setPaused(!allPaused))}
                    />
                    <BoardButton kind="danger" icon="flag-checkered" label="End nets" onPress={() => setDialog('end')} />
                </View>
            </View>
            {dialog === 'add' ? <AddPlayer onClose={() => setDialog(null)} /> : null}
            {dialog === 'end' ? <EndNets onClose={() => setDialog(null)} /> : null}
            {optionsFor && recordings.includes(optionsFor) ? (
                <PlayerOptions recording={optionsFor} name={nameOf(optionsFor)} onClose={() => setOptionsFor(null)} />
            ) : null}
        </SafeAreaView>
    );
}

const useStyles = boardSheet((colours) => ({
    screen: { flex: 1, backgroundColor: colours.ground },
    board: { flex: 1, gap: 4, paddingHorizontal: 10, paddingTop: 4, paddingBottom: 10 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    headerButton: { width: 48, height: 48, margin: 0, borderRadius: 24 },
    fill: { flex: 1 },
    title: { color: colours.chalk, fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
    detail: { color: colours.dim, fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
    clock: { color: colours.chalk, fontSize: 14 },
    area: { flex: 1, marginHorizontal: -TILE_GAP / 2 },
    tiles: { flexDirection: 'row', flexWrap: 'wrap' },
    spare: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colours.border,
        borderRadius: 8,
    },
    controls: { flexDirection: 'row', gap: 10, marginTop: 2 },
}));
