export const dates = {
  today: 'Today',
  lastNight: 'Last night',
  /** date-fns patterns. */
  patterns: {
    weekday: 'EEEE',
    short: 'd MMM',
    shortWithYear: 'd MMM yyyy',
    medium: 'EEE d MMM',
    mediumWithYear: 'EEE d MMM yyyy',
    long: 'd MMMM',
    longWithYear: 'd MMMM yyyy',
  },
} as const;
