export const images = {
  numberedPin: '{{number}} · {{label}}',
  period: '{{firstDate}} – {{lastDate}}',
  chapterSummary_one: '{{count}} try · {{period}}',
  chapterSummary_other: '{{count}} tries · {{period}}',
  compositeLabel: 'Preview of {{dishName}}, two tries side by side',
  chapterStripLabel: 'Preview of the tries of {{dishName}}',
  rendering: 'Making the picture',
  savedToPhotos: 'Saved to your photos',
} as const;
