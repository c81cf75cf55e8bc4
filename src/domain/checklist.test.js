import { buildChecklist } from '../../test/builders';
import { getChecklistProgress, getChecklistTextError, getSuggestedTexts } from './checklist';

describe('getChecklistTextError', () => {
  test.each([
    ['80 characters', 'a'.repeat(80), null],
    ['80 emoji', '🧤'.repeat(80), null],
    ['81 characters', 'a'.repeat(81), 'tooLong'],
    ['only spaces', '   ', 'required'],
  ])('validates text of %s', (_, text, expectedCode) => {
    expect(getChecklistTextError(text)).toBe(expectedCode);
  });
});

describe('getChecklistProgress', () => {
  test.each([
    [0, 'notStarted'],
    [2, 'started'],
    [3, 'almostComplete'],
    [4, 'complete'],
  ])('%d of 4 checked items is the stage %s', (checkedCount, stage) => {
    const items = [0, 1, 2, 3].map(index => ({ checked: index < checkedCount }));

    expect(getChecklistProgress(items)).toEqual({ checkedCount, totalCount: 4, stage });
  });
});

describe('getSuggestedTexts', () => {
  test('omits a text that an item has in any letter case', () => {
    expect(getSuggestedTexts(buildChecklist('FUEL'), ['Tires', 'Fuel'])).toEqual(['Tires']);
  });

  test('suggests texts for a list of 7 items', () => {
    expect(getSuggestedTexts(buildChecklist(...'1234567'), ['Tires'])).toEqual(['Tires']);
  });

  test('suggests nothing for a list of 8 items', () => {
    expect(getSuggestedTexts(buildChecklist(...'12345678'), ['Tires'])).toEqual([]);
  });
});
