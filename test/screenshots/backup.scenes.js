import { readFileSync } from 'node:fs';

import { downloadBackup, pickBackup } from '../support/browser/backups';
import { openScreen, tapButton, waitForAnimations } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

const TEXT = readFileSync(require.resolve('../fixtures/backupVersion1.json'), 'utf8');

/** Makes a method of the preview's file store stay pending or reject. */
function stubFileStoreMethod(page, methodName, outcome) {
  return page.evaluate(
    (args) => {
      window.previewServices.fileStore[args.methodName] = () =>
        args.outcome === 'pending' ? new Promise(() => {}) : Promise.reject(new Error('Simulated I/O error'));
    },
    { methodName, outcome },
  );
}

function storeDailyBackups(page) {
  return page.evaluate(async (text) => {
    for (const day of [3, 4, 5, 6, 7, 8, 9]) {
      const fileName = `2027-03-0${day}_2000-records_${1190 + day * 9}-plans.json`;
      await window.previewServices.fileStore.writeBackup(fileName, [text]);
    }
  }, TEXT);
}

/** The scene is captured once `visibleText` is displayed. */
function defineSettingsScene(name, visibleText, prepare, parameters = { fixture: 'sample' }) {
  defineScene(name, parameters, async (page) => {
    await openScreen(page, 'Settings');
    await page
      .getByText('Restore from a file')
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await prepare(page);
    await page.getByText(visibleText).filter({ visible: true }).first().waitFor();
  });
}

defineSettingsScene('backup-section', 'Export backup', async () => {});

defineSettingsScene('backup-exporting', 'Export backup', async (page) => {
  await stubFileStoreMethod(page, 'exportFile', 'pending');
  await tapButton(page, 'Export backup');
});

defineSettingsScene('backup-export-failed', 'Couldn’t save the backup', async (page) => {
  await stubFileStoreMethod(page, 'exportFile', 'rejected');
  await tapButton(page, 'Export backup');
});

defineSettingsScene('backup-daily-list', 'Yesterday', async (page) => {
  await storeDailyBackups(page);
  await tapButton(page, 'Automatic backups');
});

defineSettingsScene(
  'backup-daily-empty',
  'No automatic backups yet',
  (page) => tapButton(page, 'Automatic backups'),
  {},
);

defineSettingsScene('backup-daily-failed', 'Couldn’t load your backups', async (page) => {
  await stubFileStoreMethod(page, 'listBackups', 'rejected');
  await tapButton(page, 'Automatic backups');
});

defineSettingsScene('restore-checking', 'Checking the backup', async (page) => {
  await storeDailyBackups(page);
  await stubFileStoreMethod(page, 'readBackup', 'pending');
  await tapButton(page, 'Automatic backups');
  await tapButton(page, /^Yesterday/);
});

defineSettingsScene('restore-daily-damaged', 'Couldn’t read this backup', async (page) => {
  await storeDailyBackups(page);
  await stubFileStoreMethod(page, 'readBackup', 'rejected');
  await tapButton(page, 'Automatic backups');
  await tapButton(page, /^Yesterday/);
});

defineSettingsScene('restore-preview', 'What comes back', (page) => pickBackup(page, { text: TEXT }));

defineSettingsScene('restore-done', 'Backup restored', async (page) => {
  await pickBackup(page, { text: TEXT });
  await waitForAnimations(page);
  await tapButton(page, 'Restore');
});

defineSettingsScene('restore-nothing', 'Nothing to restore', async (page) => {
  const file = await downloadBackup(page);
  await page.getByText('Backup saved').waitFor({ state: 'hidden' });
  await pickBackup(page, file);
});

defineSettingsScene('restore-truncated', 'This backup is incomplete', (page) =>
  pickBackup(page, { text: TEXT.slice(0, 300) }),
);

defineSettingsScene('restore-other-app', 'isn’t a Color Blocks backup', (page) =>
  pickBackup(page, { text: '{}' }),
);

defineScene('database-newer', { database: 'newer' });

defineScene('database-unreadable', { database: 'unreadable' });

defineScene('database-start-empty', { database: 'unreadable' }, (page) =>
  tapButton(page, 'Start with an empty planner'),
);

defineScene('database-restoring', { database: 'unreadable' }, async (page) => {
  await page.evaluate(() => {
    window.previewServices.databaseFile.archive = () => new Promise(() => {});
  });
  await pickBackup(page, { text: TEXT });
  await waitForAnimations(page);
  await tapButton(page, 'Restore');
});
