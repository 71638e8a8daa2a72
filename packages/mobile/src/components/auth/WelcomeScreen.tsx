import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { selectSignOutReason } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Notice } from '../common';
import { AuthPanel } from './AuthPanel';

const PROMISES = [
    { icon: 'speedometer', text: 'Bat and arm speed, live, ball by ball' },
    { icon: 'chart-bar', text: 'Your bowling workload, week by week' },
    { icon: 'account-group', text: 'Sessions shared with your coach' },
];

export function WelcomeScreen() {
    const { colors } = useAppTheme();
    const deleted = useAppSelector(selectSignOutReason) === 'deleted';
    return (
        <AuthPanel
            showsIcon
            title="Cricket Sensor"
            subtitle="Strap on a sensor and measure your nets."
            links={
                <ActionButton kind="text" onPress={() => router.push('/privacy')}>
                    Privacy
                </ActionButton>
            }
        >
            {deleted ? <Notice tone="info">Your account has been deleted.</Notice> : null}
            <View style={styles.promises}>
                {PROMISES.map(({ icon, text }) => (
                    <View key={icon} style={styles.promise}>
                        <Icon source={icon} size={22} color={colors.primary} />
                        <Text variant="bodyMedium" style={styles.text}>
                            {text}
                        </Text>
                    </View>
                ))}
            </View>
            <ActionButton onPress={() => router.push('/sign-up')}>Create account</ActionButton>
            <ActionButton kind="outlined" onPress={() => router.push('/sign-in')}>
                Sign in
            </ActionButton>
        </AuthPanel>
    );
}

const styles = StyleSheet.create({
    promises: { gap: 12, marginBottom: 8 },
    promise: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    text: { flex: 1 },
});
