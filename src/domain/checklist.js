import { z } from 'zod/v3';

import { createRequiredTextSchema } from './textSchema';

export const MAX_CHECKLIST_COUNT = 200;
export const MAX_CHECKLIST_TEXT_LENGTH = 80;

const MAX_ITEM_COUNT_FOR_SUGGESTIONS = 7;

const textSchema = createRequiredTextSchema(MAX_CHECKLIST_TEXT_LENGTH);

export const checklistItemSchema = z.object({
  id: z.string().min(1),
  text: textSchema,
  order: z.number().int().min(0),
  checked: z.boolean(),
});

/** Returns the error code `required` or `tooLong`, or null if `text` is valid. */
export function getChecklistTextError(text) {
  return textSchema.safeParse(text).error?.issues[0].message ?? null;
}

function getProgressStage(checkedCount, totalCount) {
  if (checkedCount === 0) {
    return 'notStarted';
  }
  if (checkedCount === totalCount) {
    return 'complete';
  }
  return checkedCount > totalCount / 2 ? 'almostComplete' : 'started';
}

export function getChecklistProgress(items) {
  const checkedCount = items.filter(item => item.checked).length;
  const totalCount = items.length;
  return { checkedCount, totalCount, stage: getProgressStage(checkedCount, totalCount) };
}

/** Returns the `candidateTexts` that no item has, ignoring case. A long list gets none. */
export function getSuggestedTexts(items, candidateTexts) {
  if (items.length > MAX_ITEM_COUNT_FOR_SUGGESTIONS) {
    return [];
  }
  const usedTexts = new Set(items.map(item => item.text.toLowerCase()));
  return candidateTexts.filter(text => !usedTexts.has(text.toLowerCase()));
}
