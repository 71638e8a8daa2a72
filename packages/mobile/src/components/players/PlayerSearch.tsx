import { searchKey } from '@cricket/shared/contract';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { DecorativeIcon, IconTarget } from '../common';

export const matchesSearch = (name: string, search: string): boolean => searchKey(name).includes(searchKey(search));

/** Paper's search bar has two 40-wide buttons, one of which does nothing. */
export function PlayerSearch({ value, onChange }: { value: string; onChange: (value: string) => void }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
            <DecorativeIcon name="magnify" size={24} color={colors.onSurfaceVariant} />
            <TextInput
                role="searchbox"
                aria-label="Search players"
                placeholder="Search players"
                placeholderTextColor={colors.onSurfaceVariant}
                returnKeyType="search"
                autoCorrect={false}
                value={value}
                onChangeText={onChange}
                style={[styles.input, { color: colors.onSurface }]}
            />
            {value ? <IconTarget icon="close" label="Clear search" onPress={() => onChange('')} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 4, borderWidth: 1, borderRadius: 28 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 52,
        paddingHorizontal: 12,
        fontFamily: fonts.regular,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
