import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { saveFile } from '../saveFile';

/** In points. iOS takes its margins from here, and Android from the page's own styles. */
const A4 = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

/** A PDF through the share sheet on a phone, and the print dialog in a browser. */
export async function printPage(name: string, html: string): Promise<void> {
    const { uri } = await printToFileAsync({ html, ...A4 });
    await saveFile(`${name}.pdf`, 'application/pdf', await new File(uri).bytes());
}
