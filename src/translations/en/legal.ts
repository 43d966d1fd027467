export const legal = {
  title: 'Legal',
  effectiveDate: 'In effect from {{date}}',
  summaries: {
    privacy: 'What we keep, and who can see it',
    terms: 'Your account, your cooking and coins',
    plazaRules: 'What belongs on the Plaza',
  },
  licenses: 'Open-source licences',
  licensesSummary: 'The fonts and software in this app',
  licensesIntroduction: 'Twinplate is made with these fonts and libraries. Thank you, all of you.',
  fonts: 'Fonts and icons',
  packages: 'Software',
  contact: 'Contact us',
  noMailApp: 'No email app is set up on this phone. Write to {{contactEmail}}.',
  operator: 'Twinplate is run by {{operatorName}}.',
} as const;
