/** expo-print ignores the page that it is given in a browser, and prints the app. */
export async function printPage(name: string, html: string): Promise<void> {
    document.querySelector('iframe[data-print]')?.remove();
    const frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html, hidden: true });
    frame.dataset.print = '';
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    // The page names a player, so it does not outlast the dialog.
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
}
