import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { database } from '../../db/instance';
import { Importer } from './importer';

export const importer = new Importer({
    database,
    newId: randomUUID,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
});
