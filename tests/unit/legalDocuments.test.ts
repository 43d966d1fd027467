import { fillOperatorDetails } from '@domain/legal';
import plazaRules from '@legal/plaza-rules.json';
import privacy from '@legal/privacy.json';
import terms from '@legal/terms.json';

const OPERATOR = { operatorName: 'Example Ltd', contactEmail: 'help@example.com' };

describe.each([privacy, terms, plazaRules])('$title', document => {
  const text = JSON.stringify(fillOperatorDetails(document, OPERATOR));

  it('has no placeholder left after the operator’s details are filled in', () => {
    expect(text).not.toContain('{{');
  });

  it('gives the contact address', () => {
    expect(text).toContain(OPERATOR.contactEmail);
  });
});
