import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { fonts } from '../../styles/theme';
import { boardSheet, MAX_TEXT_SCALE, panelIn, useBoardColours } from './boardStyles';

/** A line of warning on the board, with its buttons as children. */
export function BoardAlert({ tone = 'amber', text, children }: { tone?: 'amber' | 'bad'; text: string; children?: ReactNode }) {
    const styles = useStyles();
    const color = useBoardColours()[tone];
    return (
        <View role="alert" style={[styles.alert, { borderColor: color }]}>
            <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.text, { color }]}>
                {text}
            </Text>
            {children}
        </View>
    );
}

const useStyles = boardSheet((colours) => ({
    alert: { ...panelIn(colours), flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
    text: { flex: 1, paddingVertical: 5, paddingRight: 8, fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
}));
