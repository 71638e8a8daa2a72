import { StyleSheet } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme, type MD3TypescaleKey, useTheme } from 'react-native-paper';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'info';

export interface AppTheme extends MD3Theme {
    tones: Record<Tone, { text: string; tint: string }>;
    chart: { bar: string; highlight: string; best: string };
    header: { ground: string; text: string; tag: string };
}

/** Each weight is a family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
} as const;

/** The Live screen's colours, the same in light and dark: it is read from a few metres away. */
export const scoreboard = {
    ground: '#0A1628',
    panel: '#132240',
    border: '#2A3A55',
    amber: '#F5A623',
    chalk: '#F0EDE6',
    dim: '#C8C3BA',
    good: '#4ade80',
    bad: '#f87171',
    traces: ['#F5A623', '#9fb3c8', '#a78bfa'],
};

export type BoardColours = typeof scoreboard;

/** The board for bright sun, in which a dark screen is a mirror. */
export const sunlitBoard: BoardColours = {
    ground: '#F0F4F8',
    panel: '#ffffff',
    border: '#9fb3c8',
    amber: '#8a3b00',
    chalk: '#0A1628',
    dim: '#334e68',
    good: '#166534',
    bad: '#b91c1c',
    traces: ['#c2410c', '#334e68', '#7c3aed'],
};

/** The splash screen's ground, which Welcome and the account forms carry on. */
export const brand = { ground: '#0B1F3A', line: '#24456e', text: '#ffffff', muted: '#bcccdc' } as const;

export const shadows = { card: '0 1px 3px rgba(10, 22, 40, 0.18)', raised: '0 4px 14px rgba(10, 22, 40, 0.3)' } as const;

export const layout = {
    /** A window whose shorter side is at least this is a tablet. */
    tabletSide: 600,
    rail: 88,
    minPane: 330,
    minCard: 320,
    page: 760,
    narrowPage: 600,
    panel: 440,
} as const;

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal', letterSpacing: 0 }) as const;
const typeScale = configureFonts({ config: face(fonts.regular) });
const emphasised = (variant: `${MD3TypescaleKey}`, family: string) => ({
    ...typeScale[variant],
    ...face(family),
});

const appFonts: MD3Theme['fonts'] = {
    ...typeScale,
    headlineMedium: emphasised('headlineMedium', fonts.bold),
    headlineSmall: emphasised('headlineSmall', fonts.semibold),
    titleLarge: emphasised('titleLarge', fonts.medium),
    titleMedium: emphasised('titleMedium', fonts.semibold),
    titleSmall: emphasised('titleSmall', fonts.semibold),
    labelLarge: emphasised('labelLarge', fonts.semibold),
    labelMedium: emphasised('labelMedium', fonts.medium),
    labelSmall: emphasised('labelSmall', fonts.medium),
};

const light = {
    primary: '#334e68',
    onPrimary: '#ffffff',
    page: '#f9fafb',
    surface: '#ffffff',
    text: '#111827',
    muted: '#4b5563',
    outline: '#6b7280',
    divider: '#e5e7eb',
    backdrop: 'rgba(10, 22, 40, 0.6)',
    disabledRgb: '28, 27, 31',
    error: '#b91c1c',
    tones: {
        neutral: { text: '#4b5563', tint: '#f3f4f6' },
        primary: { text: '#243b53', tint: '#d9e2ec' },
        success: { text: '#166534', tint: '#dcfce7' },
        warning: { text: '#92400e', tint: '#fef3c7' },
        error: { text: '#b91c1c', tint: '#fee2e2' },
        info: { text: '#1d4ed8', tint: '#eff6ff' },
    },
    chart: { bar: '#829ab1', highlight: '#F5A623', best: '#7c3aed' },
    header: { ground: '#334e68', text: '#ffffff', tag: '#486581' },
};

const dark: typeof light = {
    primary: '#9fb3c8',
    onPrimary: '#111827',
    page: '#111827',
    surface: '#1f2937',
    text: '#f9fafb',
    muted: '#d1d5db',
    outline: '#9ca3af',
    divider: '#374151',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    disabledRgb: '230, 225, 229',
    error: '#f87171',
    tones: {
        neutral: { text: '#d1d5db', tint: '#374151' },
        primary: { text: '#d9e2ec', tint: '#334e68' },
        success: { text: '#4ade80', tint: '#12351f' },
        warning: { text: '#fcd34d', tint: '#42300b' },
        error: { text: '#fca5a5', tint: '#4c1717' },
        info: { text: '#93c5fd', tint: '#172f57' },
    },
    chart: { bar: '#627d98', highlight: '#F5A623', best: '#a78bfa' },
    header: { ground: '#243b53', text: '#f9fafb', tag: '#334e68' },
};

// Importing Paper's MD3 themes by name would bundle the whole of Paper.
function buildTheme(isDark: boolean, { tones, chart, header, ...palette }: typeof light): AppTheme {
    const { primary, onPrimary, surface, text, muted } = palette;
    const colors: MD3Theme['colors'] = {
        ...DefaultTheme.colors,
        primary,
        onPrimary,
        primaryContainer: tones.primary.tint,
        onPrimaryContainer: tones.primary.text,
        secondary: muted,
        onSecondary: onPrimary,
        secondaryContainer: tones.primary.tint,
        onSecondaryContainer: tones.primary.text,
        tertiary: tones.success.text,
        onTertiary: onPrimary,
        tertiaryContainer: tones.success.tint,
        onTertiaryContainer: tones.success.text,
        error: palette.error,
        onError: onPrimary,
        errorContainer: tones.error.tint,
        onErrorContainer: tones.error.text,
        background: palette.page,
        onBackground: text,
        surface,
        onSurface: text,
        surfaceVariant: tones.neutral.tint,
        onSurfaceVariant: muted,
        outline: palette.outline,
        outlineVariant: palette.divider,
        inverseSurface: text,
        inverseOnSurface: surface,
        inversePrimary: tones.primary.tint,
        backdrop: palette.backdrop,
        surfaceDisabled: `rgba(${palette.disabledRgb}, 0.12)`,
        onSurfaceDisabled: `rgba(${palette.disabledRgb}, 0.38)`,
        // Paper tints raised surfaces lavender unless told otherwise.
        elevation: { level0: 'transparent', level1: surface, level2: surface, level3: surface, level4: surface, level5: surface },
    };
    return { ...DefaultTheme, dark: isDark, fonts: appFonts, colors, tones, chart, header };
}

export const lightTheme = buildTheme(false, light);
export const darkTheme = buildTheme(true, dark);

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();

/** A style sheet in the theme's colours, as a hook. A browser draws its classes much faster than colours set on each element. */
export function themedSheet<T extends StyleSheet.NamedStyles<T>>(make: (theme: AppTheme) => T): () => T {
    const sheets = new Map<boolean, T>();
    return function useSheet() {
        const theme = useAppTheme();
        if (!sheets.has(theme.dark)) sheets.set(theme.dark, StyleSheet.create(make(theme)));
        return sheets.get(theme.dark)!;
    };
}
