import { spawn } from 'node:child_process';

const shell = process.ppid;

/** Runs Node with these arguments in place of this script, and stops it when this script is asked to stop. */
export function handOver(args, options) {
    const child = spawn(process.execPath, args, { stdio: 'inherit', ...options });
    // On Windows Ctrl+C has reached the child too, and `kill` would end it before it has closed its database.
    const passOn = (signal) => process.platform === 'win32' || child.kill(signal);
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, passOn);
    // npm signals only the shell that runs this script, and some shells then die without passing it on.
    setInterval(() => process.ppid === shell || passOn('SIGTERM'), 200);
    child.on('exit', (code) => process.exit(code ?? 1));
}
