export const legal = {
  title: 'Legal',
  effectiveDate: 'In effect from {{date}}',
  summaries: {
    privacy: 'What we keep and why',
    terms: 'Your account and coins',
    plazaRules: 'What belongs on the Plaza',
  },
  licenses: 'Open-source licences',
  licensesSummary: 'Fonts and software',
  licensesIntroduction: 'Twinplate is made with these fonts and libraries.',
  fonts: 'Fonts and icons',
  packages: 'Software',
  contact: 'Contact us',
  noMailApp: 'No email app is set up on this phone. Write to {{contactEmail}}.',
  operator: 'Twinplate is run by {{operatorName}}.',
} as const;
