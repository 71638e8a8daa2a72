import { expect, it } from '@jest/globals';
import { HiddenTime } from '../../src/services/background/hiddenTime';
import { systemClock } from '../../src/services/clock';
import { Emitter } from '../../src/services/observable';

function page() {
    let now = 0;
    const samples = new Emitter();
    const time = new HiddenTime({ onSample: (listener) => samples.subscribe(listener) }, { ...systemClock, now: () => now });
    const hide = ({ heardMs = 0, silentMs = 0, recording = true }) => {
        time.follow({ visible: false, recording });
        for (const end = now + heardMs; now < end; samples.emit()) now += 10;
        now += silentMs;
        time.follow({ visible: true, recording });
    };
    return { time, hide };
}

it('adds up hidden time, and tells apart the time in which no sample came', () => {
    const { time, hide } = page();
    hide({ heardMs: 5000 });
    expect(time.gap.get()).toEqual({ hiddenMs: 5000, silentMs: 0 });
    hide({ heardMs: 10_000, silentMs: 60_000 });
    expect(time.gap.get()).toEqual({ hiddenMs: 75_000, silentMs: 60_000 });
});

it('starts afresh once dismissed, and with the next recording', () => {
    const { time, hide } = page();
    hide({ silentMs: 60_000 });
    time.dismiss();
    hide({ silentMs: 4000 });
    expect(time.gap.get()).toEqual({ hiddenMs: 4000, silentMs: 4000 });
    time.follow({ visible: true, recording: false });
    expect(time.gap.get()).toBeNull();
});

it('ignores a glance away, and time hidden with no recording', () => {
    const { time, hide } = page();
    hide({ silentMs: 60_000, recording: false });
    hide({ heardMs: 500 });
    expect(time.gap.get()).toBeNull();
});
