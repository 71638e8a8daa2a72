import { type Clock, repeat } from '../../clock';
import type { Unsubscribe } from '../../observable';

/** Three turns fit in one attempt's timeout. */
const TURN_MS = 1500;

/**
 * Android tries one device at a time, while the timeouts of those that wait are already running. A sensor that is switched
 * off would use up the others' time on every retry, so the first attempt gives way when it has had its turn.
 */
export class AttemptQueue {
    private waiting: (() => void)[] = [];
    private endTurn = () => {};

    constructor(private readonly clock: Clock) {}

    /** Returns the function to call once the attempt is over, however it ended. */
    join(giveWay: () => void): Unsubscribe {
        if (this.waiting.push(giveWay) === 1) this.startTurn();
        return () => {
            const wasFirst = this.waiting[0] === giveWay;
            this.waiting = this.waiting.filter((other) => other !== giveWay);
            if (wasFirst) this.startTurn();
        };
    }

    private startTurn(): void {
        this.endTurn();
        const [giveWay] = this.waiting;
        if (giveWay) this.endTurn = repeat(this.clock, TURN_MS, () => this.waiting.length > 1 && giveWay());
    }
}
