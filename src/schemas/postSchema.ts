import { z } from 'zod/v3';

import { TEXT_LIMITS } from '@domain/text';

import { createTextSchema } from './textSchema';

export const postFormSchema = z.object({ caption: createTextSchema(TEXT_LIMITS.caption) });
