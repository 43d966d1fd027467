export const sync = {
  statusButton: 'Backup: {{status}}',
  phases: {
    upToDate: 'Up to date',
    uploading: 'Backing up',
    restoring: 'Restoring',
    offline: 'Offline',
    conflict: 'Needs your choice',
    quotaExceeded: 'Backup is full',
    failed: 'Didn’t finish',
  },
  errorMark: 'Not backed up',
  errorMarkLabel: 'Not backed up. Retry',
  retry: 'Retry',
  retrying: 'Retrying…',
} as const;
