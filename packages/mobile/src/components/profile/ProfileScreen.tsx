import { router } from 'expo-router';
import moment from 'moment';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, Screen, Section } from '../common';
import { SquadCard } from '../players/SquadCard';
import { InviteCodeCard } from '../settings/InviteCodeCard';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import { CareerCards } from './CareerCards';
import { Identity } from './Identity';
import { PlayingStyle } from './PlayingStyle';

export function ProfileScreen() {
    const profile = useAppSelector(selectProfile);
    if (!profile) return null;

    const isPlayer = profile.role === 'player';
    const since = `${isPlayer ? 'Player' : 'Coach'} · joined ${moment(profile.createdAt).format('MMM YYYY')}`;
    return (
        <Screen narrow title="Profile">
            <Section>
                <Identity name={profile.displayName} lines={[since]} />
                <PlayingStyle of={profile} />
                <ActionButton kind="tonal" icon="pencil-outline" onPress={() => router.navigate('/edit-profile')}>
                    Edit profile
                </ActionButton>
            </Section>
            {isPlayer ? (
                <AfterFirstPull what="sessions">
                    <CareerCards profile={profile} />
                </AfterFirstPull>
            ) : (
                <SquadCard />
            )}
            {profile.inviteCode ? <InviteCodeCard code={profile.inviteCode} /> : null}
        </Screen>
    );
}
