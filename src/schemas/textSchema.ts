import { z } from 'zod/v3';

import { getTextLength } from '@domain/text';

/** Trims the text and limits its graphemes. Messages are translation keys. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine(text => getTextLength(text) <= maxLength, 'common.tooLong');
}
