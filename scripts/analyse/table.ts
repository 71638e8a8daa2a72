import type { EventStatus, MotionEvent } from '@cricket/shared/contract';
import { formatAngle, formatSpeed } from '@cricket/shared/training';

const HEADINGS = ['#', 'Time (s)', 'Length (ms)', 'Peak (°/s)', 'Speed (km/h)', 'Plane', 'Status'];
const STATUS_LABEL: Record<EventStatus, string> = { counted: 'counted', soft: 'soft', setAside: 'set aside' };

export function formatTable(file: string, events: MotionEvent[]): string {
    const counts = Object.entries(STATUS_LABEL).map(
        ([status, label]) => `${events.filter((event) => event.status === status).length} ${label}`
    );
    const title = `${file}: ${counts.join(', ')}`;
    if (events.length === 0) return title;

    const rows = events.map((event) => [
        String(event.index + 1),
        (event.t / 1000).toFixed(2),
        String(event.durationMs),
        event.peakAngularSpeedDps.toFixed(0),
        formatSpeed(event.peakSpeedKmh, 'kmh', event.clipped),
        formatAngle(event.planeAngleDeg),
        STATUS_LABEL[event.status],
    ]);
    const widths = HEADINGS.map((heading, column) => Math.max(heading.length, ...rows.map((row) => row[column].length)));
    return [title, ...[HEADINGS, ...rows].map((row) => row.map((cell, column) => cell.padStart(widths[column])).join('  '))].join(
        '\n'
    );
}
