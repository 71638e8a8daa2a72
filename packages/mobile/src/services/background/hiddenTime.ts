import { LOST_AFTER_MS } from '@cricket/shared/sensor';
import type { Clock } from '../clock';
import { ObservableValue, type Unsubscribe } from '../observable';
import type { SensorFeed } from '../sensors/sensorFeed';

/** A glance at another tab is not worth a message. */
const LEAST_GAP_MS = 1000;

export interface Gap {
    hiddenMs: number;
    /** The part in which no sample came. Some browsers go on delivering them for a while, and those are kept. */
    silentMs: number;
}

/** Adds up the time for which a recording's page was hidden, when a browser may stop it. */
export class HiddenTime {
    readonly gap = new ObservableValue<Gap | null>(null);
    private endSpell: Unsubscribe | null = null;

    constructor(
        private readonly feed: Pick<SensorFeed, 'onSample'>,
        private readonly clock: Clock
    ) {}

    follow({ visible, recording }: { visible: boolean; recording: boolean }): void {
        if (recording && !visible) {
            this.endSpell ??= this.beginSpell();
            return;
        }
        this.endSpell?.();
        this.endSpell = null;
        if (!recording) this.dismiss();
    }

    dismiss(): void {
        this.gap.set(null);
    }

    /** By the calendar, since the monotonic clock stops while a phone sleeps. */
    private beginSpell(): Unsubscribe {
        const hiddenAt = this.clock.now();
        let { hiddenMs, silentMs } = this.gap.get() ?? { hiddenMs: 0, silentMs: 0 };
        let heardAt = hiddenAt;
        const hear = () => {
            const now = this.clock.now();
            if (now - heardAt > LOST_AFTER_MS) silentMs += now - heardAt;
            heardAt = now;
        };
        const unsubscribe = this.feed.onSample(hear);
        return () => {
            unsubscribe();
            hear();
            if (heardAt - hiddenAt < LEAST_GAP_MS) return;
            hiddenMs += heardAt - hiddenAt;
            this.gap.set({ hiddenMs, silentMs });
        };
    }
}
