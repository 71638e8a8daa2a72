import { Image, StyleSheet, Text, View } from 'react-native';
import icon from '../../../assets/icon.png';
import { brand, fonts } from '../../styles/theme';

/** The app's icon and name, for a dark ground. */
export function BrandMark({ named = true }: { named?: boolean }) {
    return (
        <View style={styles.mark}>
            <Image source={icon} aria-hidden style={styles.icon} />
            {named ? (
                <Text maxFontSizeMultiplier={1.3} style={styles.name}>
                    Cricket Sensor
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    icon: { width: 40, height: 40, borderRadius: 10 },
    name: { color: brand.text, fontFamily: fonts.semibold, fontSize: 18 },
});
