import { MOUNTS } from '@cricket/shared/contract';
import { SENSOR_KINDS } from '@cricket/shared/sensor';
import { array, boolean, number, object, string, type InferType } from 'yup';
import type { KeyValueStore } from '../account/accountStorage';

const rememberedSchema = object({
    id: string().required(),
    /** Set once the transport knows it by something other than `id`: browsers make up new addresses when they restart. */
    address: string().nullable().default(null),
    kind: string().oneOf(SENSOR_KINDS).default('reference'),
    /** The name that it advertises. */
    name: string().required(),
    nickname: string().nullable().default(null),
    check: object({ at: number().required(), passed: boolean().required(), message: string().defined() }).nullable().default(null),
    mount: string().oneOf(MOUNTS).required(),
    firmware: string().nullable().defined(),
    lastBattery: number().min(0).max(100).nullable().defined(),
    lastSeenAt: number().nullable().defined(),
    /** Set by connecting and cleared by Disconnect. */
    autoConnect: boolean().required(),
});

export type RememberedSensor = InferType<typeof rememberedSchema>;

const keyOf = (userId: string) => `sensors.${userId}`;

/** Each account's sensors on this phone. A storage failure only costs a tap on Connect, so it never stops a connection. */
export class SensorMemory {
    constructor(private readonly storage: KeyValueStore) {}

    async load(userId: string): Promise<RememberedSensor[]> {
        try {
            const stored: unknown = JSON.parse((await this.storage.getItem(keyOf(userId))) ?? '[]');
            return array(rememberedSchema).required().validateSync(stored);
        } catch {
            return [];
        }
    }

    save(userId: string, sensors: RememberedSensor[]): void {
        this.storage.setItem(keyOf(userId), JSON.stringify(sensors)).catch(() => {});
    }

    erase(userId: string): void {
        this.storage.removeItem(keyOf(userId)).catch(() => {});
    }
}
