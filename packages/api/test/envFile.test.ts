import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readEnvFile } from '../src/config/envFile';

const dir = mkdtempSync(join(tmpdir(), 'cricket-env-'));
afterAll(() => rmSync(dir, { recursive: true }));

function read(content: string | Buffer) {
    writeFileSync(join(dir, '.env'), content);
    return readEnvFile(join(dir, '.env'));
}

test('it is read as editors and people write it', () => {
    const lines = ['\ufeff# The club', '', 'export PORT = 8080 # was PORT=80', 'MAIL_FROM="Club #1 <club@example.org>"', 'HOST='];
    expect(read(lines.join('\r\n'))).toEqual({ PORT: '8080', MAIL_FROM: 'Club #1 <club@example.org>', HOST: '' });
});

test.each<[string, string | Buffer, string]>([
    ['a line with no =', 'PORT=80\nDATA_DIR /srv/hunter2', 'Line 2'],
    ["PowerShell's UTF-16", Buffer.from('\ufeffDATA_DIR=hunter2\r\n', 'utf16le'), 'UTF-8'],
    ['a # that would cut a value short', 'DATA_DIR=/srv/hunter2#1', 'DATA_DIR'],
    ['two settings on one line', 'DATA_DIR=/srv/hunter2 PORT=80', 'own line'],
])('%s is refused', (_, content, hint) => {
    expect(() => read(content)).toThrow(hint);
    expect(() => read(content)).not.toThrow('hunter2');
});

test('it may be missing, but not unreadable', () => {
    expect(readEnvFile(join(dir, 'missing'))).toEqual({});
    expect(() => readEnvFile(dir)).toThrow('Could not read');
});
