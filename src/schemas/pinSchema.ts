import { z } from 'zod/v3';

import { TEXT_LIMITS } from '@domain/text';

import { createTextSchema } from './textSchema';

export const pinFormSchema = z.object({
  id: z.string(),
  label: createTextSchema(TEXT_LIMITS.pinLabel).refine(label => label !== '', 'pins.labelRequired'),
  x: z.number(),
  y: z.number(),
  note: createTextSchema(TEXT_LIMITS.pinNote),
  voiceFileName: z.string().nullable(),
  createdAt: z.string(),
});

export type PinFormValues = z.infer<typeof pinFormSchema>;
