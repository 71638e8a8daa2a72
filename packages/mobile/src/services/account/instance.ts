import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSend } from '../api/http';
import { serverUrl } from '../api/serverUrl';
import { systemClock } from '../clock';
import { crashReporter } from '../crash/instance';
import { sync } from '../sync/instance';
import { AccountService } from './accountService';
import { secretStore } from './secretStore';

export const account = new AccountService({
    send: createSend(serverUrl),
    secrets: secretStore,
    cache: AsyncStorage,
    data: sync,
    clock: systemClock,
    onError: (error) => crashReporter.record('account', error),
});
