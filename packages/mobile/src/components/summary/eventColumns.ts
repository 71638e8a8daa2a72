import { StyleSheet } from 'react-native';

/** Shared by the rows and their heading. Large text widens a cell and wraps the row, rather than being cut. */
export const eventColumns = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    number: { minWidth: '14%', paddingRight: 10 },
    time: { minWidth: '20%', paddingRight: 10 },
    speed: { minWidth: '19%', paddingRight: 10 },
    plane: { minWidth: '15%', paddingRight: 10 },
});
