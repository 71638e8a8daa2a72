import { StyleSheet } from 'react-native';
import { useObserved } from '../../hooks/useObserved';
import { lightBoard } from '../../state/recording/boardSwitches';
import { type BoardColours, fonts, scoreboard, sunlitBoard } from '../../styles/theme';

/** The scoreboard's type is already large, and has to fit without scrolling. */
export const MAX_TEXT_SCALE = 1.2;

export const useBoardColours = (): BoardColours => (useObserved(lightBoard) ? sunlitBoard : scoreboard);

/** Makes a style sheet for the dark board and one for the light, and gives the hook that picks between them. */
export function boardSheet<T extends StyleSheet.NamedStyles<T>>(make: (colours: BoardColours) => T): () => T {
    const [dark, light] = [scoreboard, sunlitBoard].map((colours) => StyleSheet.create(make(colours)));
    return function useSheet() {
        return useObserved(lightBoard) ? light : dark;
    };
}

export const panelIn = ({ panel, border }: BoardColours) => ({
    backgroundColor: panel,
    borderColor: border,
    borderWidth: 1,
    borderRadius: 8,
});

export const captionIn = ({ dim }: BoardColours) => ({ color: dim, fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 });

export const boardStyles = StyleSheet.create({
    figure: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
    pressed: { opacity: 0.6 },
});
