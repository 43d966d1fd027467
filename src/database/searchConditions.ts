import { and, sql, type SQL } from 'drizzle-orm';

// Terms are normalized. `instr` has no wildcards, so `%` and `_` match only themselves.

/** A condition on `dishes`: the name contains every term. */
export function buildNameMatch(terms: string[]): SQL {
  return and(...terms.map(term => sql`instr(dishes.search_name, ${term})`)) ?? sql`TRUE`;
}

/** A condition on `remakes`: each term is in the remake's text or in its dish's name. */
export function buildRemakeMatch(terms: string[]): SQL {
  const conditions = terms.map(
    term => sql`(
      instr(remakes.search_text, ${term})
      OR remakes.dish_id IN (SELECT id FROM dishes WHERE instr(search_name, ${term}))
    )`
  );
  return and(...conditions) ?? sql`TRUE`;
}
