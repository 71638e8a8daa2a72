import { UNITS } from '@cricket/shared/contract';
import { UNIT_LABEL } from '@cricket/shared/training';
import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useObserved } from '../../hooks/useObserved';
import { account } from '../../services/account/instance';
import { serverName } from '../../services/api/serverAddress';
import { canChooseServer } from '../../services/api/serverSettings';
import { sync } from '../../services/sync/instance';
import { selectEmail, selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { useAppTheme } from '../../styles/theme';
import { Choice, DecorativeIcon, PressableCard, Screen, Section, useAttempt } from '../common';
import { ExportRows } from '../export/ExportRows';
import { Identity } from '../profile/Identity';
import { CoachesCard } from './CoachesCard';
import { InviteCodeCard } from './InviteCodeCard';
import { LeaveButtons } from './LeaveButtons';
import { SettingsRow } from './SettingsRow';
import { SyncRow } from './SyncRow';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: UNIT_LABEL[value] }));

const refresh = () => Promise.allSettled([account.details.check(), sync.refresh()]);
// The email may have been changed on another phone, which a pull does not bring.
const refreshOnFocus = () => void account.details.check();

export function SettingsScreen() {
    const profile = useAppSelector(selectProfile);
    const { colors } = useAppTheme();
    const email = useAppSelector(selectEmail);
    const { attempt } = useAttempt('account');
    const server = useObserved(account.server);
    useFocusEffect(refreshOnFocus);
    if (!profile) return null;

    return (
        <Screen narrow onRefresh={refresh}>
            <View>
                <PressableCard testID="open-profile" onPress={() => router.navigate('/profile')}>
                    <Identity
                        name={profile.displayName}
                        lines={[email, profile.role === 'player' ? 'Profile and personal bests' : 'Profile and squad']}
                    />
                    <DecorativeIcon name="chevron-right" size={24} color={colors.onSurfaceVariant} />
                </PressableCard>
            </View>
            {profile.inviteCode ? <InviteCodeCard code={profile.inviteCode} /> : null}
            {profile.role === 'player' ? <CoachesCard /> : null}
            <Section title="Units">
                <Choice
                    hideLabel
                    label="Units"
                    value={profile.units}
                    options={UNIT_OPTIONS}
                    onChange={(units) => attempt(() => sync.editProfile({ units }))}
                />
            </Section>
            <Section title="Your data">
                <ExportRows player={profile.role === 'player' ? profile : null} />
            </Section>
            <Section title="Account">
                <View>
                    <SettingsRow
                        icon="account-edit-outline"
                        title="Edit profile"
                        onPress={() => router.navigate('/edit-profile')}
                    />
                    <Divider />
                    <SettingsRow icon="email-outline" title="Change email" onPress={() => router.navigate('/change-email')} />
                    <Divider />
                    <SettingsRow icon="lock-outline" title="Change password" onPress={() => router.navigate('/change-password')} />
                    <Divider />
                    <SyncRow />
                    <Divider />
                    {canChooseServer && server ? (
                        <>
                            <SettingsRow icon="server-outline" title="Server" detail={serverName(server)} />
                            <Divider />
                        </>
                    ) : null}
                    <SettingsRow icon="shield-account-outline" title="Privacy" onPress={() => router.navigate('/privacy')} />
                    <Divider />
                    <SettingsRow icon="information-outline" title="Version" detail={Constants.expoConfig?.version} />
                </View>
            </Section>
            <LeaveButtons userId={profile.id} isCoach={profile.role === 'coach'} />
        </Screen>
    );
}
