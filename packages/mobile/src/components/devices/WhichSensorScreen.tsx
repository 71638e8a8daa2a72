import { DRIVERS } from '@cricket/shared/sensor';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon, Hint, Notice, Screen, Section, Tag, Text } from '../common';
import { Facts } from './Facts';
import { BUYING_GUIDES, KINDS_ON_SALE } from './buyingGuides';

const PLACES = [
    { icon: 'watch', place: 'Wrist', advice: 'For bowling, the bowling wrist. For batting, the top hand, just above the glove.' },
    {
        icon: 'cricket',
        place: 'Bat',
        advice: 'Taped to the top of the handle, or behind the splice. Never where the ball can hit it.',
    },
    { icon: 'arm-flex-outline', place: 'Forearm', advice: 'Just below the elbow, if a strap on the wrist gets in your way.' },
];

export function WhichSensorScreen() {
    const { colors } = useAppTheme();
    return (
        <Screen narrow title="Which sensor?">
            <Notice tone="warning">
                None of these has been tried with this app on a real device yet. After connecting one, tap Check sensor.
            </Notice>
            {KINDS_ON_SALE.map((kind, index) => {
                const { model, verdict, price, battery, limits } = BUYING_GUIDES[kind];
                const { lagMs, rangeDps, rangeG } = DRIVERS[kind];
                return (
                    <Section key={kind} title={model} action={index === 0 ? <Tag tone="success">Our pick</Tag> : null}>
                        <Text variant="bodyMedium">{verdict}</Text>
                        <Facts
                            facts={{
                                Price: price,
                                Lag: `About ${lagMs / 1000} s`,
                                Range: `${rangeDps}° a second, ${rangeG} g`,
                                Battery: battery,
                            }}
                        />
                        <Hint>{limits}</Hint>
                    </Section>
                );
            })}
            <Section title="Where to strap it">
                {PLACES.map(({ icon, place, advice }) => (
                    <View key={place} style={styles.place}>
                        <DecorativeIcon name={icon} size={24} color={colors.primary} />
                        <View style={styles.words}>
                            <Text variant="titleSmall">{place}</Text>
                            <Hint>{advice}</Hint>
                        </View>
                    </View>
                ))}
                <Text variant="bodyMedium">
                    Any way up will do, but strap it tight. Use the same place each time, so that your sessions compare.
                </Text>
            </Section>
            <Section title="What they all miss">
                <Hint>
                    They measure the bat or the arm, never the ball. A very fast arm can turn beyond a sensor’s range, and that
                    swing is marked. Lag delays the live screen only, and changes no figure.
                </Hint>
            </Section>
        </Screen>
    );
}

const styles = StyleSheet.create({
    place: { flexDirection: 'row', gap: 12 },
    words: { flex: 1 },
});
