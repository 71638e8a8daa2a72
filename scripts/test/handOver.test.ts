import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

const SERVER = `
    process.on('SIGTERM', () => { console.log('Stopped cleanly'); process.exit(); });
    console.error('Ready');
    setTimeout(() => {}, 30_000);`;
const SCRIPT = `
    import { handOver } from '${new URL('../support/handOver.mjs', import.meta.url)}';
    handOver(['-e', ${JSON.stringify(SERVER)}]);`;

(process.platform === 'win32' ? test.skip : test).each([
    ['the script', 'exec "$0" --input-type=module -e "$1"'],
    ['the shell that npm runs it in', '"$0" --input-type=module -e "$1"; exit'],
])('SIGTERM to %s stops the server', async (_, command) => {
    const started = spawn('sh', ['-c', command, process.execPath, SCRIPT]);
    const output = text(started.stdout);
    await once(started.stderr, 'data');
    started.kill('SIGTERM');
    expect(await output).toBe('Stopped cleanly\n');
});
