import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { IconButton } from 'react-native-paper';
import { useLiveFrame } from '../../hooks/useRecording';
import { announcer } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import { selectMuted } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { fonts } from '../../styles/theme';
import { TYPE_WORDS } from '../history/sessionText';
import { boardSheet, MAX_TEXT_SCALE, useBoardColours } from './boardStyles';
import { Elapsed } from './Elapsed';
import { STATUS_WORDS } from './liveText';

/** There is nowhere to go back to once a sign-in has expired. */
export function LiveHeader({ recording, signedIn }: { recording: Recording; signedIn: boolean }) {
    const styles = useStyles();
    const colours = useBoardColours();
    const { details, status } = useLiveFrame(recording);
    const muted = useAppSelector(selectMuted);
    const color = status === 'recording' ? colours.bad : colours.amber;
    const forAnother = details.playerId !== details.ownerId;
    return (
        <View style={styles.header}>
            {signedIn || details.net ? (
                <IconButton
                    icon="chevron-down"
                    iconColor={colours.chalk}
                    accessibilityLabel={details.net ? 'Back to the net' : 'Back to the app'}
                    style={styles.button}
                    onPress={() => router.dismissTo(details.net ? '/session/live' : '/')}
                />
            ) : null}
            <View style={styles.titles}>
                {/* From the crease, a coach's player must be able to see whose session this is. */}
                <Text
                    role="heading"
                    numberOfLines={forAnother ? 2 : 1}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={[styles.name, forAnother && styles.largeName]}
                >
                    {details.playerName}
                </Text>
                {forAnother ? null : (
                    <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.detail}>
                        {[TYPE_WORDS[details.type].name, details.label].filter(Boolean).join(' · ')}
                    </Text>
                )}
            </View>
            <View style={styles.clock}>
                <Elapsed of={recording} testID="live-elapsed" style={styles.elapsed} />
                <Text
                    testID="live-status"
                    aria-live="polite"
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={[styles.status, { color }]}
                >
                    {STATUS_WORDS[status]}
                </Text>
            </View>
            <IconButton
                icon={muted ? 'volume-off' : 'volume-high'}
                iconColor={colours.chalk}
                accessibilityLabel={muted ? 'Unmute' : 'Mute'}
                style={styles.button}
                onPress={() => announcer.setMuted(!muted)}
            />
        </View>
    );
}

const useStyles = boardSheet((colours) => ({
    header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    button: { width: 48, height: 48, margin: 0, borderRadius: 24 },
    titles: { flex: 1, paddingRight: 6 },
    name: { color: colours.chalk, fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    largeName: { fontSize: 24, lineHeight: 27 },
    detail: { color: colours.dim, fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    clock: { alignItems: 'flex-end' },
    elapsed: { color: colours.chalk, fontSize: 22, lineHeight: 26 },
    status: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
}));
