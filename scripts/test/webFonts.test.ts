import { execFileSync } from 'node:child_process';

// Jest cannot load the build's ES modules itself.
function iconsNamedIn(code, names) {
    const script = `import { iconsNamedIn } from './scripts/web/fonts.mjs';
        console.log(JSON.stringify(iconsNamedIn(...${JSON.stringify([code, names])})));`;
    return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', script], { encoding: 'utf8' }));
}

test('the web build keeps each icon that the source can name, and no other', () => {
    const code = '<Icon source="home" />; const icon = on ? \'cog\' : `battery-${level}`; tab(`${icon}-outline`); // bell';
    const kept = ['battery-10', 'battery-90', 'cog', 'cog-outline', 'home', 'home-outline'];
    expect(iconsNamedIn(code, [...kept, 'bell', 'bell-outline', 'home-plus'])).toEqual(kept);
});
