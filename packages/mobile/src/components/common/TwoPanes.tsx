import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { layout, themedSheet } from '../../styles/theme';
import { useIsTablet } from './useIsTablet';

interface Pane {
    /** False once the window has become too narrow for both, as when a tablet is turned upright. */
    besideList: boolean;
    close(): void;
}

const PaneContext = createContext<Pane | null>(null);

/** The detail pane that the caller is in. Null on a screen of its own. */
export const usePane = (): Pane | null => use(PaneContext);

/** The width that a tab has for a list and its detail, or 0 where the two do not fit side by side. */
export function useRoomForPanes(): number {
    const { width, fontScale } = useWindowDimensions();
    const room = width - layout.rail;
    return useIsTablet() && room >= 2 * layout.minPane * Math.max(1, fontScale) ? room : 0;
}

interface Props {
    listWidth: number;
    /** What was chosen from the list, if anything. */
    detail: ReactNode;
    /** Stands beside the list until something is chosen. Without it the list has the whole width. */
    placeholder?: ReactNode;
    onClose(): void;
    /** The list. */
    children: ReactNode;
}

/** A list beside its detail. Both stay mounted when the window changes, so a half-typed note survives a turn of the tablet. */
export function TwoPanes({ listWidth, detail, placeholder, onClose, children }: Props) {
    const styles = useStyles();
    const besideList = useRoomForPanes() > 0;
    const pane = useMemo(() => ({ besideList, close: onClose }), [besideList, onClose]);
    const second = detail || (besideList && placeholder);

    return (
        <View style={styles.panes}>
            <View style={!second ? styles.fill : besideList ? [styles.list, { width: listWidth }] : styles.covered}>
                {children}
            </View>
            {second ? (
                <View testID="detail-pane" style={styles.fill}>
                    <PaneContext value={pane}>{second}</PaneContext>
                    {Platform.OS === 'android' && !besideList && <BackButton onPress={onClose} />}
                </View>
            ) : null}
        </View>
    );
}

function BackButton({ onPress }: { onPress(): void }) {
    const focused = useIsFocused();
    useEffect(() => {
        if (!focused) return;
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            onPress();
            return true;
        });
        return () => listener.remove();
    }, [focused, onPress]);
    return null;
}

const useStyles = themedSheet(({ colors }) => ({
    panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
    fill: { flex: 1 },
    list: { borderRightWidth: 1, borderColor: colors.outlineVariant },
    covered: { display: 'none' },
}));
