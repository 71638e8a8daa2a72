import { reference } from '../../sensor/drivers/reference';
import { encodePacket } from '../../sensor/packet';
import type { Reading } from '../../sensor/sample';
import { STANDARD_SERVICES, Twin, type TwinService } from './twin';

const [MOTION] = reference.subscribe;

export class ReferenceTwin extends Twin {
    readonly name = 'Sample Sensor';
    override readonly advertisedServices = [reference.service];
    readonly services: TwinService[] = [
        { uuid: reference.service, characteristics: [{ uuid: MOTION, properties: ['notify'] }] },
        ...STANDARD_SERVICES,
    ];

    protected get rateHz(): number {
        return 100;
    }

    protected measure(reading: Reading, atMs: number): void {
        this.send(MOTION, encodePacket({ ...reading, t: Math.round(atMs) }));
    }

    protected obey(): void {}

    protected stopStreams(): void {}
}
