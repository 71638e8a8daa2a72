import { router } from 'expo-router';
import { Image, StyleSheet, View } from 'react-native';
import emblem from '../../../assets/emblem.png';
import { useObserved } from '../../hooks/useObserved';
import { account } from '../../services/account/instance';
import { selectSignOutReason } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { brand, fonts, scoreboard } from '../../styles/theme';
import { ActionButton, DecorativeIcon, Notice, Text } from '../common';
import { AuthPage } from './AuthPage';
import { ServerForm } from './ServerChoice';

const PROMISES = [
    { icon: 'speedometer', text: 'Bat and arm speed, ball by ball' },
    { icon: 'chart-bar', text: 'Bowling workload, week by week' },
    { icon: 'account-group', text: 'A whole squad on the coach’s phone' },
];

function Hero() {
    return (
        <View style={styles.hero}>
            <Image source={emblem} aria-hidden style={styles.emblem} />
            <Text role="heading" maxFontSizeMultiplier={1.5} style={styles.name}>
                Cricket Sensor
            </Text>
            <Text variant="bodyLarge" style={styles.tagline}>
                Strap on a sensor and measure your nets.
            </Text>
            {PROMISES.map(({ icon, text }) => (
                <View key={icon} style={styles.promise}>
                    <DecorativeIcon name={icon} size={22} color={scoreboard.amber} />
                    <Text variant="bodyMedium" style={styles.promiseText}>
                        {text}
                    </Text>
                </View>
            ))}
        </View>
    );
}

export function WelcomeScreen() {
    const deleted = useAppSelector(selectSignOutReason) === 'deleted';
    const server = useObserved(account.server);
    return (
        <AuthPage top={<Hero />}>
            {deleted ? <Notice tone="info">Your account has been deleted.</Notice> : null}
            {server ? (
                <>
                    <ActionButton onPress={() => router.navigate('/sign-up')}>Create account</ActionButton>
                    <ActionButton kind="outlined" onPress={() => router.navigate('/sign-in')}>
                        Sign in
                    </ActionButton>
                </>
            ) : (
                <ServerForm />
            )}
            <ActionButton kind="text" style={styles.privacy} onPress={() => router.navigate('/privacy')}>
                Privacy
            </ActionButton>
        </AuthPage>
    );
}

const styles = StyleSheet.create({
    hero: { paddingHorizontal: 4, paddingBottom: 20 },
    // The picture keeps the wide margin of a launcher icon, which the negative margins take off.
    emblem: { width: 220, height: 220, marginLeft: -60, marginTop: -54, marginBottom: -44 },
    name: { fontFamily: fonts.bold, fontSize: 36, color: brand.text },
    tagline: { color: brand.muted, marginTop: 4, marginBottom: 12 },
    promise: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 12 },
    promiseText: { flex: 1, color: brand.text },
    privacy: { marginTop: -6 },
});
