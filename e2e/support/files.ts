import { button } from './fixtures';

/** On Import a recording. `files` is a path, or contents by name. */
export async function chooseFiles(page, files, control = 'Choose files') {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, control).click()]);
    const given = ([name, content]) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
    await chooser.setFiles(typeof files === 'string' ? files : Object.entries(files).map(given));
}
