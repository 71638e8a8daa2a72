import { StyleSheet } from 'react-native';

/** Shared by the rows and their heading. Large text widens a cell and wraps the row, rather than being cut. */
export const eventColumns = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    number: { minWidth: 32 },
    time: { minWidth: 50 },
    speed: { minWidth: 44 },
    plane: { minWidth: 36 },
});
