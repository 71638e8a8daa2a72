import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { TRACE_WINDOW_MS } from '../../services/recorder/traces';
import { followTrace, onNewSamples, plotY, STROKE_WIDTH, type TracesProps } from './plot';

/** Each call of the result slides the picture left by whole pixels, and adds only the samples that have come since the last. */
function painter(pen: CanvasRenderingContext2D, scale: number, { plot, traces, sensors, colours }: TracesProps): () => void {
    const { canvas } = pen;
    const pixelsPerMs = (scale * (plot.width - STROKE_WIDTH)) / TRACE_WINDOW_MS;
    const drawnToMs = sensors.map(() => -Infinity);
    let slidPixels = -Infinity;
    pen.lineWidth = scale * STROKE_WIDTH;
    pen.lineCap = pen.lineJoin = 'round';

    return () => {
        const firstMs = traces.latestMs - TRACE_WINDOW_MS;
        const leftPixel = Math.ceil(firstMs * pixelsPerMs);
        pen.globalCompositeOperation = 'copy';
        if (leftPixel - slidPixels < canvas.width) pen.drawImage(canvas, slidPixels - leftPixel, 0);
        else pen.clearRect(0, 0, canvas.width, canvas.height);
        pen.globalCompositeOperation = 'source-over';
        slidPixels = leftPixel;

        // The first sensor's line is drawn last, so that it lies on top.
        for (let position = sensors.length - 1; position >= 0; position--) {
            const trace = traces.bySensor.get(sensors[position].sensorId);
            if (!trace || trace.lastMs === drawnToMs[position]) continue;
            pen.strokeStyle = colours[position % colours.length];
            pen.beginPath();
            followTrace(trace, Math.max(firstMs, drawnToMs[position] + 1), Infinity, (t, dps, joined) =>
                pen[joined ? 'lineTo' : 'moveTo'](t * pixelsPerMs - leftPixel, scale * plotY(plot, dps))
            );
            pen.stroke();
            drawnToMs[position] = trace.lastMs;
        }
    };
}

/** A canvas, so that a browser's frame needs no React, no style and no layout. */
export function LiveTraces({ plot, traces, sensors, colours }: TracesProps) {
    const canvas = useRef<HTMLCanvasElement>(null);
    const { scale } = useWindowDimensions();
    const [failure, setFailure] = useState<unknown>(null);
    // A browser may throw a canvas's picture away when memory is short.
    const [restorations, setRestorations] = useState(0);
    const size = { width: plot.width, height: plot.top + plot.height + STROKE_WIDTH };

    useLayoutEffect(() => {
        const pen = canvas.current?.getContext('2d');
        if (!pen) return;
        pen.canvas.oncontextrestored = () => setRestorations(restorations + 1);
        const paint = painter(pen, scale, { plot, traces, sensors, colours });
        paint();
        return onNewSamples(traces, () => {
            try {
                paint();
            } catch (error) {
                setFailure(error);
            }
        });
    }, [plot, traces, sensors, colours, scale, restorations]);

    // The chart's boundary catches only what a render throws.
    if (failure) throw failure;
    return (
        <canvas
            ref={canvas}
            data-testid="live-traces"
            width={Math.round(size.width * scale)}
            height={Math.round(size.height * scale)}
            style={size}
        />
    );
}
