import { fillOperatorDetails, type LegalDocument, type LegalDocumentId } from '@domain/legal';
import plazaRules from '@legal/plaza-rules.json';
import privacy from '@legal/privacy.json';
import terms from '@legal/terms.json';

import { useAdapters } from './useServices';

/** The texts that the server publishes, bundled so that they open offline. */
export function useLegalDocuments(): Record<LegalDocumentId, LegalDocument> {
  const { configuration } = useAdapters();
  return {
    privacy: fillOperatorDetails(privacy, configuration),
    terms: fillOperatorDetails(terms, configuration),
    plazaRules: fillOperatorDetails(plazaRules, configuration),
  };
}
