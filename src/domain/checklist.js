import { z } from 'zod/v3';

import { createRequiredTextSchema } from './textSchema';

export const MAX_CHECKLIST_COUNT = 200;
export const MAX_CHECKLIST_TEXT_LENGTH = 80;

export const checklistItemSchema = z.object({
  id: z.string().min(1),
  text: createRequiredTextSchema(MAX_CHECKLIST_TEXT_LENGTH),
  order: z.number().int().min(0),
  checked: z.boolean(),
});
