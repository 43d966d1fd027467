import { z } from 'zod';

import type { CoverPhoto } from '@domain/entities';
import { TEXT_LIMITS } from '@domain/text';

import { createTextSchema } from './textSchema';

export const dishFormSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.dishName).min(1, 'dishes.form.nameRequired'),
  coverPhoto: z.custom<CoverPhoto | null>(),
});
