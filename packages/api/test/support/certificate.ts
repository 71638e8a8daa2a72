import { generateKeyPairSync } from 'node:crypto';
import forge from 'node-forge';

/** A self-signed certificate for 127.0.0.1, and its key, as PEM. */
export function loopbackCertificate(): { cert: string; key: string } {
    const { pki, md } = forge;
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const key = String(privateKey.export({ type: 'pkcs1', format: 'pem' }));
    const signer = pki.privateKeyFromPem(key);
    const name = [{ name: 'commonName', value: 'test' }];

    const certificate = pki.createCertificate();
    certificate.publicKey = pki.setRsaPublicKey(signer.n, signer.e);
    certificate.validity.notAfter = new Date(Date.now() + 86_400_000);
    certificate.setSubject(name);
    certificate.setIssuer(name);
    certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
    certificate.sign(signer, md.sha256.create());
    return { cert: pki.certificateToPem(certificate), key };
}
