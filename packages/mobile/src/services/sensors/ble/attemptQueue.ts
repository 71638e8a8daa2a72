import { Mutex } from 'async-mutex';
import { type Clock, repeat } from '../../clock';

const TURN_MS = 1500;

/**
 * Android tries one device at a time, and would run the timeouts of those that wait. So attempts wait here, and a sensor
 * that is switched off gives way when it has had its turn.
 */
export class AttemptQueue {
    private readonly turns = new Mutex();
    private waiting = 0;

    constructor(private readonly clock: Clock) {}

    /** `giveWay` must make the attempt settle. */
    run<T>(attempt: () => Promise<T>, giveWay: () => void): Promise<T> {
        this.waiting++;
        return this.turns.runExclusive(async () => {
            this.waiting--;
            const endTurn = repeat(this.clock, TURN_MS, () => this.waiting > 0 && giveWay());
            try {
                return await attempt();
            } finally {
                endTurn();
            }
        });
    }
}
