import { createDriver } from './createDriver';

const PHOTO_PATH = 'ios/Gearcast/Images.xcassets/AppIcon.appiconset/AppIcon.png';

const timeSheet = [['press', 'ride.arrive']];
const locationEditor = [['press', 'ride.addLocation']];
const useMyLocation = [...locationEditor, ['press', 'locationEditor.useMyLocation']];
const gearList = [['openTab', 'Gear']];
const gearEditor = [...gearList, ['press', 'gear.add']];
const filledGearEditor = [...gearEditor, ['select', 'gearPresets.touringJacket.label']];
const photoSheet = [...filledGearEditor, ['press', 'gearPhoto.add']];
const gearDetail = [...gearList, ['press', 'Touring jacket']];
const coverage = [...gearList, ['press', 'gearList.coverage']];
const reasonSheet = [['press', 'summary.wearWithLiner']];
const comfortFeedback = [...reasonSheet, ['press', 'summary.openGear']];
const checklist = [['openTab', 'Checklist']];
const checklistSheet = [...checklist, ['press', 'checklist.itemOptions']];
const settings = [['press', 'ride.settings']];
const backup = [...settings, ['press', 'settings.backup']];

/** Each state is a preview scenario followed by steps: a driver function and its arguments. */
const SCREEN_STATES = {
  'ride-empty': ['empty'],
  'ride-summary': ['tour'],
  'ride-card': ['tour', ['scrollToCard', 1]],
  'ride-card-gear': ['tour', ['scrollToHeading', 'card.alternatives']],
  'ride-round-trip': ['roundTrip'],
  'ride-shortfalls': ['summerGear'],
  'ride-no-gear': ['noGear'],
  'ride-storm': ['storm'],
  'ride-snow-card': ['snow', ['scrollToCard', 0]],
  'ride-heat': ['heat'],
  'ride-loading': ['loading'],
  'ride-error': ['failing'],
  'ride-out-of-range': ['outOfRange'],
  'ride-offline': ['offline'],
  'ride-stale-card': ['offline', ['scrollToCard', 0]],
  'ride-long-names': ['longNames'],
  'ride-long-card': ['longNames', ['scrollToCard', 1]],
  'ride-long-gear': ['longNames', ['scrollToHeading', 'card.alternatives']],
  'sheet-time': ['tour', ...timeSheet],
  'sheet-time-picker': ['tour', ...timeSheet, ['press', 'timeSheet.arriveAt']],
  'sheet-duration': ['tour', ...timeSheet, ['press', 'timeSheet.duration']],
  'sheet-return': ['tour', ...timeSheet, ['press', 'timeSheet.returnAt']],
  'sheet-hazards': ['storm', ['press', 'hazards.label.poorVisibility']],
  'sheet-reason': ['tour', ...reasonSheet],
  'sheet-reorder': ['longNames', ['press', 'common.reorder']],
  'sheet-delete-location': ['longNames', ['press', 'card.delete']],
  'location-new': ['empty', ...locationEditor],
  'location-edit': ['longNames', ['press', 'card.edit']],
  'location-invalid': ['empty', ...locationEditor, ['fill', 'locationEditor.latitude.label', '95']],
  'location-denied': ['denied', ...useMyLocation],
  'location-timeout': ['deviceFaults', ...useMyLocation],
  'location-no-map': ['noMap', ...useMyLocation],
  'gear-empty': ['empty', ...gearList],
  'gear-list': ['tour', ...gearList],
  'gear-long-names': ['longNames', ...gearList],
  'gear-limit': ['large', ...gearList],
  'gear-empty-category': ['summerGear', ...gearList, ['select', 'gearList.categories.neck']],
  'gear-detail': ['tour', ...gearDetail],
  'gear-comfort': ['longNames', ...comfortFeedback],
  'gear-correction': ['tour', ...comfortFeedback, ['press', 'comfort.cold']],
  'editor-preset': ['empty', ...filledGearEditor],
  'editor-liner': ['empty', ...filledGearEditor, ['scrollToHeading', 'gear.wind.label']],
  'editor-invalid': ['empty', ...gearEditor, ['press', 'common.save']],
  'editor-saved': ['empty', ...filledGearEditor, ['press', 'gearEditor.saveAndAddAnother']],
  'editor-photo-denied': ['denied', ...photoSheet, ['press', 'gearPhoto.camera']],
  'editor-photo-failure': [
    'deviceFaults',
    ...photoSheet,
    ['chooseFile', 'gearPhoto.library', PHOTO_PATH],
    ['press', 'common.save'],
  ],
  'editor-discard': ['empty', ...filledGearEditor, ['press', 'common.back']],
  'editor-delete': ['tour', ...gearDetail, ['press', 'gear.edit'], ['press', 'gearEditor.delete']],
  'coverage-chart': ['tour', ...coverage],
  'coverage-gaps': ['summerGear', ...coverage, ['scrollToHeading', 'coverage.gapsTitle']],
  'checklist-empty': ['empty', ...checklist],
  'checklist-items': ['tour', ...checklist],
  'checklist-complete': [
    'longNames',
    ...checklist,
    ['press', 'License', 'checkbox'],
    ['press', 'Earplugs', 'checkbox'],
  ],
  'checklist-options': ['longNames', ...checklistSheet],
  'checklist-rename': ['tour', ...checklistSheet, ['press', 'checklist.rename']],
  'checklist-undo': ['tour', ...checklistSheet, ['press', 'common.delete']],
  'settings-main': ['tour', ...settings],
  'settings-language': ['tour', ...settings, ['press', 'settings.language']],
  'settings-disclaimer': ['tour', ...settings, ['press', 'disclaimer.title']],
  'settings-privacy': ['tour', ...settings, ['press', 'privacy.title']],
  'backup-main': ['tour', ...backup],
  'backup-created': ['tour', ...backup, ['press', 'backup.create']],
  'backup-review': [
    'tour',
    ...backup,
    ['chooseFile', 'backup.restore', 'test/fixtures/backup-v1.json'],
  ],
  'backup-refused': ['tour', ...backup, ['chooseFile', 'backup.restore', 'app.json']],
  'storage-read-failure': ['readFailure'],
  'storage-newer-format': ['newerFormat'],
  'storage-write-failure': ['writeFailure', ['select', 'ride.mode.city']],
  'storage-corrupt': ['corruptData'],
};

export const SCREEN_STATE_NAMES = Object.keys(SCREEN_STATES);

export async function openScreenState(page, stateName, language = 'en') {
  const [scenarioName, ...steps] = SCREEN_STATES[stateName];
  const driver = createDriver(page, language);

  await page.goto(`/?scenario=${scenarioName}`);
  await page.getByRole('heading').first().waitFor();
  if (scenarioName !== 'loading') {
    await page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
  }
  for (const [functionName, ...args] of steps) {
    await driver[functionName](...args);
  }
}
