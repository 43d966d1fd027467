import { z } from 'zod/v3';

import type { CoverPhoto } from '@domain/entities';
import { TEXT_LIMITS } from '@domain/text';

import { createTextSchema } from './textSchema';

export const dishFormSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.dishName).refine(
    name => name !== '',
    'dishes.form.nameRequired'
  ),
  coverPhoto: z.custom<CoverPhoto | null>(),
});
