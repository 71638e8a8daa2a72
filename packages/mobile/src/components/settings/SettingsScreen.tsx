import { UNITS } from '@cricket/shared/contract';
import { UNIT_LABEL } from '@cricket/shared/training';
import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { account } from '../../services/account/instance';
import { sync } from '../../services/sync/instance';
import { selectEmail, selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { Hint } from '../auth/Hint';
import { Choice, Initials, Screen, Section } from '../common';
import { CoachesCard } from './CoachesCard';
import { InviteCodeCard } from './InviteCodeCard';
import { LeaveButtons } from './LeaveButtons';
import { SettingsRow } from './SettingsRow';
import { SyncRow } from './SyncRow';
import { useAction } from './useAction';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: UNIT_LABEL[value] }));

const refresh = () => Promise.allSettled([account.syncProfile(), sync.refresh()]);
// A coach may have linked or unlinked since the last look, which changes the list and the code.
const refreshOnFocus = () => void refresh();

export function SettingsScreen() {
    const profile = useAppSelector(selectProfile);
    const email = useAppSelector(selectEmail);
    const { run } = useAction();
    useFocusEffect(refreshOnFocus);
    if (!profile) return null;

    return (
        <Screen onRefresh={refresh}>
            <View style={styles.identity}>
                <Initials name={profile.displayName} size={80} />
                <View style={styles.names}>
                    <Text variant="titleLarge">{profile.displayName}</Text>
                    <Hint>{email}</Hint>
                </View>
            </View>
            {profile.inviteCode ? <InviteCodeCard code={profile.inviteCode} /> : null}
            {profile.role === 'player' ? <CoachesCard /> : null}
            <Section title="Units">
                <Choice
                    hideLabel
                    label="Units"
                    value={profile.units}
                    options={UNIT_OPTIONS}
                    onChange={(units) => run(() => account.setUnits(units))}
                />
            </Section>
            <Section title="Account">
                <SettingsRow icon="account-edit-outline" title="Edit profile" onPress={() => router.push('/profile')} />
                <Divider />
                <SettingsRow icon="lock-outline" title="Change password" onPress={() => router.push('/change-password')} />
                <Divider />
                <SyncRow />
                <Divider />
                <SettingsRow icon="shield-account-outline" title="Privacy" onPress={() => router.push('/privacy')} />
                <Divider />
                <SettingsRow icon="information-outline" title="Version" control={<Hint>{Constants.expoConfig?.version}</Hint>} />
            </Section>
            <LeaveButtons isCoach={profile.role === 'coach'} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 4 },
    names: { flex: 1 },
});
