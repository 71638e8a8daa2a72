/** Without these a browser lays out the page and repaints the whole chart in every frame. */
export const chartLayers = {
    window: { contain: 'strict' },
    sliding: { willChange: 'transform', contain: 'content' },
    tile: { contain: 'strict' },
};
