import { z } from 'zod/v3';

import type { Photo } from '@domain/entities';
import { TEXT_LIMITS } from '@domain/text';

import { createTextSchema } from './textSchema';

const noteSchema = createTextSchema(TEXT_LIMITS.remakeNote);

export const remakeFormSchema = z.object({
  cookedOn: z.string().date(),
  photo: z
    .custom<Photo | null>()
    .pipe(z.custom<Photo>(photo => photo !== null, 'remakeForm.photo.required')),
  referenceRemakeId: z.string().nullable(),
  pantryNote: noteSchema,
  methodNote: noteSchema,
  vsLastNote: noteSchema,
  keepsPins: z.boolean().nullable(),
  isReferenceChosen: z.boolean(),
});
