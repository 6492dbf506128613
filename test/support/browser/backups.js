import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { tapButton } from './preview';

/** Taps Export backup in Settings and returns the downloaded file. */
export async function downloadBackup(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Export backup')]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

export async function pickBackup(page, { name = 'color-blocks-2027-03-09.json', text }) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Restore from a file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}
