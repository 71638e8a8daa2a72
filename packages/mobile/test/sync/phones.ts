// Importing this closes a test's phones after it, and fails it if any of them reported an error.
import { afterEach, expect } from '@jest/globals';
import type { Clock } from '../../src/services/clock';
import { Phone, type User } from './phone';

export const phones: Phone[] = [];

/** Signed in and synced. */
export async function phoneOf(user: User, clock?: Clock): Promise<Phone> {
    const phone = await new Phone(clock).signIn(user);
    phones.push(phone);
    await phone.settle();
    return phone;
}

afterEach(async () => {
    const used = phones.splice(0);
    for (const phone of used) await phone.sync.close(phone.ownerId, 'everything');
    expect(used.flatMap(({ errors }) => errors)).toEqual([]);
});
