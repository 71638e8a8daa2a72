import { DRIVERS } from '@cricket/shared/sensor';
import { createTwin } from '@cricket/shared/simulation';
import { expect } from '@playwright/test';

const ADDRESS = '09:09:09:09:09:09';
const CLIENT_CONFIGURATION = '00002902-0000-1000-8000-00805f9b34fb';
const [SUCCESS, NOT_PERMITTED] = [0, 3];

// DevTools cannot send a notification. But a read raises the same event, so the page keeps one waiting for the next frame.
function readForEver() {
    const { prototype } = globalThis.BluetoothRemoteGATTCharacteristic;
    const { startNotifications } = prototype;
    prototype.startNotifications = async function () {
        await startNotifications.call(this);
        const read = () => this.readValue().then(read, () => {});
        setTimeout(read);
        return this;
    };
}

/** Puts a twin in its factory state behind Chromium's own Bluetooth stack, and picks it whenever the page's chooser opens. */
export async function attachSensor(page, kind, motion) {
    const twin = createTwin(kind, motion);
    const radio = await page.context().browser().newBrowserCDPSession();
    const send = (method, parameters = {}) => radio.send(`BluetoothEmulation.${method}`, parameters);
    // An answer may come after its link has gone.
    const answer = (method, parameters) => send(method, parameters).catch(() => {});
    const sensor = { name: twin.name, links: 0, setUps: 0, choices: 0 };

    const characteristics = new Map();

    async function addServices() {
        for (const service of twin.services) {
            const { serviceId } = await send('addService', { address: ADDRESS, serviceUuid: service.uuid });
            for (const { uuid, properties } of service.characteristics) {
                const notifies = properties.includes('notify') || properties.includes('indicate');
                const { characteristicId } = await send('addCharacteristic', {
                    serviceId,
                    characteristicUuid: uuid,
                    properties: Object.fromEntries([...properties, ...(notifies ? ['read'] : [])].map((name) => [name, true])),
                });
                if (notifies) await send('addDescriptor', { characteristicId, descriptorUuid: CLIENT_CONFIGURATION });
                characteristics.set(characteristicId, { characteristicId, uuid, notifies, frames: [], awaited: false });
            }
        }
    }

    async function switchOn() {
        await send('enable', { state: 'powered-on', leSupported: true });
        await send('simulatePreconnectedPeripheral', {
            address: ADDRESS,
            name: twin.name,
            manufacturerData: [],
            knownServiceUuids: twin.advertisedServices,
        });
    }

    const respond = ({ characteristicId }, type, done, bytes) =>
        answer('simulateCharacteristicOperationResponse', {
            characteristicId,
            type,
            code: done ? SUCCESS : NOT_PERMITTED,
            data: bytes ? Buffer.from(bytes).toString('base64') : undefined,
        });
    function sendFrames() {
        const due = twin.advance(performance.now());
        for (const own of characteristics.values()) {
            own.frames.push(...due.filter(({ characteristic }) => characteristic === own.uuid));
            if (!own.awaited || !own.frames.length) continue;
            own.awaited = false;
            respond(own, 'read', true, own.frames.shift().bytes);
        }
    }
    const timer = setInterval(sendFrames, 5);

    radio.on('BluetoothEmulation.gattOperationReceived', async ({ type }) => {
        if (type === 'connection') {
            sensor.links++;
            twin.connect(performance.now());
            if (!characteristics.size) await addServices();
        }
        await answer('simulateGATTOperationResponse', { address: ADDRESS, type, code: SUCCESS });
    });
    radio.on('BluetoothEmulation.characteristicOperationReceived', ({ characteristicId, type, data }) => {
        const own = characteristics.get(characteristicId);
        if (type === 'write') {
            const command = Buffer.from(data, 'base64');
            if (command.equals(DRIVERS[kind].setUp.at(-1).bytes)) sensor.setUps++;
            respond(own, type, twin.write(own.uuid, command));
        } else if (type !== 'read') {
            if (type === 'subscribe-to-notifications') twin.subscribe(own.uuid);
            own.frames.length = 0;
            respond(own, type, true);
        } else if (own.notifies) {
            own.awaited = true;
            sendFrames();
        } else {
            const bytes = twin.read(own.uuid);
            respond(own, type, bytes, bytes);
        }
    });

    await switchOn();
    await page.addInitScript(readForEver);
    const chooser = await page.context().newCDPSession(page);
    let answered;
    chooser.on('DeviceAccess.deviceRequestPrompted', ({ id, devices: [device] }) => {
        if (!device || id === answered) return;
        answered = id;
        sensor.choices++;
        chooser.send('DeviceAccess.selectPrompt', { id, deviceId: device.id });
    });
    await chooser.send('DeviceAccess.enable');

    return Object.assign(sensor, {
        /** The emulator deletes the services with the link, and a read that is still waiting would take the page's Bluetooth with it. */
        async dropLink() {
            twin.disconnect();
            for (const own of [...characteristics.values()].filter(({ notifies }) => notifies)) {
                await expect.poll(() => own.awaited).toBe(true);
                await respond(own, 'read', false);
            }
            characteristics.clear();
            await send('simulateGATTDisconnection', { address: ADDRESS });
        },
        /** The emulated radio does not outlast a page. */
        async reloadPage() {
            await page.reload();
            characteristics.clear();
            await send('disable');
            await switchOn();
        },
        /** The page goes first: a read that reaches the emulator as it is switched off crashes the browser. */
        async remove() {
            clearInterval(timer);
            await page.close();
            await send('disable');
        },
    });
}
