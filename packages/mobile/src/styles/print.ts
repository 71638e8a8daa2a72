/** Paper is white whatever the app's theme. */
export const PRINT_COLOURS = { text: '#111827', heading: '#334e68', rule: '#d1d5db', over: '#b91c1c' };
