import { button, connectSensor, expect, playerOption, shown, simulate } from './fixtures';

export const tiles = (page) => shown(page.getByTestId('net-tile'));

/** From a coach's Home to a net that is ready to start. The first players get a sensor each, on the wrist. */
export async function setUpNet(page, names, sensorCount) {
    await button(page, 'Devices').click();
    if (sensorCount > 3) await simulate(page, 'Add three more sensors');
    await expect(page.getByTestId('sensor-row')).toHaveCount(sensorCount > 3 ? 6 : 3);
    for (let index = 0; index < sensorCount; index++) await connectSensor(page, index, 'Wrist');
    await button(page, 'Start nets').click();
    await button(page, 'Choose players').click();
    for (const name of names) await playerOption(page, name).click();
    await button(page, 'Done').click();
}
