import type { CalendarDate } from './calendarDates';

export const LEGAL_DOCUMENT_IDS = ['privacy', 'terms', 'plazaRules'] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export interface LegalDocument {
  title: string;
  effectiveDate: CalendarDate;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export interface Operator {
  operatorName: string;
  contactEmail: string;
}

export function fillOperatorDetails(document: LegalDocument, operator: Operator): LegalDocument {
  const fillText = (text: string) =>
    text.replace(/{{(operatorName|contactEmail)}}/g, (_, name: keyof Operator) => operator[name]);
  return {
    ...document,
    introduction: fillText(document.introduction),
    sections: document.sections.map(section => ({
      heading: section.heading,
      paragraphs: section.paragraphs.map(fillText),
    })),
  };
}
