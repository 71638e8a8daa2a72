import AsyncStorage from '@react-native-async-storage/async-storage';
import { database } from '../../db/instance';
import { listOwners } from '../../db/owners';
import { createSend } from '../api/http';
import { serverSettings } from '../api/serverSettings';
import { systemClock } from '../clock';
import { crashReporter } from '../crash/instance';
import { sync } from '../sync/instance';
import { AccountService } from './accountService';
import { secretStore } from './secretStore';

export const account = new AccountService({
    ...serverSettings,
    connect: createSend,
    secrets: secretStore,
    cache: AsyncStorage,
    data: sync,
    owners: () => database.read(listOwners),
    clock: systemClock,
    onError: (error) => crashReporter.record('account', error),
});
