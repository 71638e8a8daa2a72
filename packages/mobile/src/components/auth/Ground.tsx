import { StyleSheet } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { brand } from '../../styles/theme';

/** A cricket ground from above, drawn faintly behind the account screens. */
export function Ground() {
    return (
        <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox="0 0 400 800"
            preserveAspectRatio="xMaxYMin slice"
            style={StyleSheet.absoluteFill}
        >
            <G fill="none" stroke={brand.line} transform="translate(350 70) rotate(35)">
                <Ellipse rx={300} ry={330} strokeWidth={1.5} />
                <Rect
                    x={-125}
                    y={-170}
                    width={250}
                    height={340}
                    rx={125}
                    strokeWidth={1.5}
                    strokeDasharray="2 8"
                    strokeLinecap="round"
                />
                <Rect x={-13} y={-60} width={26} height={120} />
                <Path d="M-20 -46H20M-20 46H20M-4 -53H4M-4 53H4" />
            </G>
        </Svg>
    );
}
