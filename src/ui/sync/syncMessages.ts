import type { SyncProgress } from '../../background/sync/SyncSession';
import type { SyncStatus } from '../../background/sync/syncStatus';
import { formatCount } from '../../domain/countLabels';
import { MS_PER_MINUTE } from '../../domain/dates';
import { getSyncProblem, type SyncProblem } from './syncProblems';

export function getProblemText(problem: SyncProblem, status: SyncStatus, cloudName: string) {
  const textByProblem: Record<SyncProblem, { title: string; message: string }> = {
    offline: {
      title: 'You’re offline',
      message: 'Keep planning. Changes are saved on this device and sync when you’re back online.',
    },
    retryLater: {
      title: `${cloudName} is busy`,
      message: 'Your changes are saved on this device. Sync will try again by itself.',
    },
    signedOut: {
      title: 'Not signed in to the cloud storage',
      message: `Sign in to ${cloudName} on this device, then tap Sync now.`,
    },
    storageFull: {
      title: `${cloudName} storage is full`,
      message: `Free up space in ${cloudName} to upload your changes. Until then they stay on this device.`,
    },
    accountChanged: {
      title: `Your ${cloudName} account changed`,
      message:
        'Merge this device’s plans with those in the new account, or turn sync off to keep them apart.',
    },
    erased: {
      title: `Your ${cloudName} data was erased`,
      message: 'Sync is off, and your plans are still on this device. Turn it on to upload them again.',
    },
    updateNeeded: {
      title: 'Update needed',
      message: `Update Color Blocks to see ${formatCount(status.newerFormatCount, 'item')} saved by a newer version. Everything else keeps syncing.`,
    },
    invalidRecords: {
      title: `${formatCount(status.invalidCount, 'item')} couldn’t be read`,
      message: `Nothing in ${cloudName} was overwritten, and everything else keeps syncing. Check for an app update.`,
    },
    unknown: {
      title: 'Sync didn’t finish',
      message: 'Your changes are saved on this device. Sync will try again by itself.',
    },
  };
  return textByProblem[problem];
}

/** "just now", "2 min ago", "3 h ago" or "5 days ago". An instant in the future is "just now". */
export function formatElapsedTime(instantMs: number, nowMs: number): string {
  const minutes = Math.floor((nowMs - instantMs) / MS_PER_MINUTE);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return 'just now';
  }
  if (hours < 1) {
    return `${minutes} min ago`;
  }
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

function formatProgress(progress: SyncProgress | null): string {
  if (progress?.direction === 'download') {
    return `Syncing · ${formatCount(progress.doneCount, 'item')} received`;
  }
  return progress
    ? `Syncing · ${progress.doneCount.toLocaleString('en-US')} of ${progress.totalCount.toLocaleString('en-US')} sent`
    : 'Syncing…';
}

/** The line under the switch while sync is on. */
export function formatSyncSummary(status: SyncStatus): string {
  if (status.isSyncing) {
    return formatProgress(status.progress);
  }
  if (status.failure?.error === 'accountChanged' || status.failure?.error === 'signedOut') {
    return 'Paused';
  }
  if (status.pendingCount > 0) {
    return `${formatCount(status.pendingCount, 'change')} waiting`;
  }
  return getSyncProblem(status, true) === null ? 'Up to date' : 'No changes waiting';
}
