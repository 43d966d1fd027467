export const legal = {
  title: 'Legal',
  effectiveDate: 'In effect from {{date}}',
  licenses: 'Open-source licences',
  contact: 'Contact us',
} as const;
