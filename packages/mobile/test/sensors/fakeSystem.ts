import type { Clock } from '../../src/services/clock';

export type Os = 'android' | 'ios';
type AppStateName = 'active' | 'inactive' | 'background';
type Task = () => Promise<void>;
interface ServiceOptions {
    taskName: string;
    taskTitle: string;
    taskDesc: string;
    foregroundServiceType?: string[];
}

/** How long iOS runs an app that Bluetooth has woken, and how long Android leaves a cached app unfrozen. */
const GRACE_MS = 10_000;
const SERVICE_START_MS = 50;

/**
 * The phone's operating system, as the app's JavaScript meets it. Android stops timers when the app leaves the screen and
 * then freezes it, unless a foreground service runs a task. iOS suspends the app, and wakes it only for Bluetooth.
 */
export class FakeSystem {
    /** The user's answer when asked for Bluetooth. */
    permitted = true;
    readonly asked: string[] = [];
    /** What would have crashed the app, or left something behind. */
    readonly faults: string[] = [];
    /** Android's, if the user allows it. */
    notification: string | null = null;
    service: 'stopped' | 'starting' | 'running' = 'stopped';

    /** The app's clock. The fake hardware goes by Jest's timers, which never stop. */
    readonly clock: Clock = {
        now: () => Date.now(),
        monotonic: () => Date.now(),
        after: (ms, task) => {
            const due = () => task();
            const timer = setTimeout(() => (this.timersRun ? due() : this.held.add(due)), ms);
            return () => {
                clearTimeout(timer);
                this.held.delete(due);
            };
        },
    };

    private appState: AppStateName = 'active';
    private awakeUntil = 0;
    private readonly held = new Set<() => void>();
    private readonly appStateListeners = new Set<(state: AppStateName) => void>();
    private readonly tasks = new Map<string, () => Task>();

    constructor(
        readonly os: Os,
        private readonly version: number
    ) {}

    /** Android grants nothing that has not been asked for. */
    get holdsBluetooth(): boolean {
        return this.permitted && (this.os === 'ios' || this.asked.some((name) => name !== 'notify'));
    }

    get timersRun(): boolean {
        return this.os === 'ios' ? this.processRuns : this.appState === 'active' || this.service === 'running';
    }

    private get processRuns(): boolean {
        return this.appState !== 'background' || this.service === 'running' || Date.now() < this.awakeUntil;
    }

    /** The screen goes off, or a call or another app comes in front. */
    leave(): void {
        this.awakeUntil = Date.now() + GRACE_MS;
        if (this.os === 'ios') this.setAppState('inactive');
        this.setAppState('background');
    }

    return(): void {
        this.setAppState('active');
        this.catchUp();
    }

    /** A packet, or a link that came up or went down. An attempt that fails earns the app no time. */
    wake(): void {
        if (this.os !== 'ios') return;
        this.awakeUntil = Date.now() + GRACE_MS;
        this.catchUp();
    }

    /** Passes an event from Bluetooth to the app. A frozen or suspended one misses it. */
    deliver(event: () => void): void {
        if (this.processRuns) event();
    }

    /** The parts of `react-native` that the app and its libraries use. */
    reactNative(modules: object) {
        const answer = (name: string) => (name === 'notify' || this.permitted ? 'granted' : 'never_ask_again');
        return {
            Platform: { OS: this.os, Version: this.version },
            NativeModules: { ...modules, RNBackgroundActions: this.backgroundActions() },
            NativeEventEmitter: class {
                constructor(private readonly module: { addListener(event: string, listener: unknown): unknown }) {}
                addListener = (event: string, listener: unknown) => this.module.addListener(event, listener);
            },
            AppRegistry: { registerHeadlessTask: (name: string, provide: () => Task) => this.tasks.set(name, provide) },
            AppState: {
                currentState: this.appState,
                addEventListener: (_event: string, listener: () => void) => this.appStateListeners.add(listener),
            },
            PermissionsAndroid: {
                PERMISSIONS: {
                    BLUETOOTH_SCAN: 'scan',
                    BLUETOOTH_CONNECT: 'connect',
                    ACCESS_FINE_LOCATION: 'location',
                    POST_NOTIFICATIONS: 'notify',
                },
                RESULTS: { GRANTED: 'granted' },
                check: async () => this.holdsBluetooth,
                request: async (name: string) => {
                    this.asked.push(name);
                    return answer(name);
                },
                requestMultiple: async (names: string[]) => {
                    this.asked.push(...names);
                    return Object.fromEntries(names.map((name) => [name, answer(name)]));
                },
            },
        };
    }

    /** The native half of react-native-background-actions. */
    private backgroundActions() {
        const notify = ({ taskTitle, taskDesc }: ServiceOptions) => {
            if (this.version < 33 || this.asked.includes('notify')) this.notification = `${taskTitle}: ${taskDesc}`;
        };
        return {
            addListener: () => {},
            start: async (options: ServiceOptions) => {
                if (!options.foregroundServiceType?.includes('connectedDevice')) this.faults.push('a service without its type');
                if (this.service !== 'stopped') this.faults.push('a second service');
                this.service = 'starting';
                setTimeout(() => {
                    // Refused in the background, and the library does not say so.
                    this.service = this.appState === 'active' ? 'running' : 'stopped';
                    if (this.service === 'stopped') return;
                    notify(options);
                    void this.tasks.get(options.taskName)!()();
                }, SERVICE_START_MS);
            },
            updateNotification: async (options: ServiceOptions) => {
                if (this.service !== 'running') this.faults.push('a notification that outlives its service');
                notify(options);
            },
            stop: async () => {
                if (this.service === 'starting') this.faults.push('a service stopped before it had started');
                this.service = 'stopped';
                this.notification = null;
                this.awakeUntil = Date.now() + GRACE_MS;
            },
        };
    }

    private setAppState(state: AppStateName): void {
        this.appState = state;
        for (const listener of this.appStateListeners) listener(state);
    }

    private catchUp(): void {
        for (const task of this.held) {
            this.held.delete(task);
            task();
        }
    }
}
