import { MOUNTS } from '@cricket/shared/contract';
import { array, boolean, number, object, string, type InferType } from 'yup';
import type { KeyValueStore } from '../account/accountStorage';

const rememberedSchema = object({
    id: string().required(),
    name: string().required(),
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
