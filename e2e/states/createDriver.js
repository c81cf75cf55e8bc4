import { createI18n } from '../../src/i18n/createI18n';

/** Drives the preview by translation key, so that one list of steps serves every language. */
export function createDriver(page, language) {
  const { t } = createI18n(language);

  /** `key` may also be the rider's own text. The name matches whatever fills its placeholders. */
  function findByRole(role, key) {
    const pattern = t(key)
      .replace(/[.()?+]/g, '\\$&')
      .replace(/{{.*?}}/g, '.*');
    return page.getByRole(role, { name: new RegExp(pattern) }).last();
  }

  function press(key, role = 'button') {
    return findByRole(role, key).click();
  }

  async function chooseFile(key, filePath) {
    const fileChooserEvent = page.waitForEvent('filechooser');
    await press(key);
    await (await fileChooserEvent).setFiles(filePath);
  }

  function scrollTo(locator) {
    return locator.evaluate(element => element.scrollIntoView());
  }

  return {
    press,
    chooseFile,
    select: key => press(key, 'radio'),
    openTab: name => press(`tabs.${name}`, 'tab'),
    fill: (key, text) => findByRole('textbox', key).fill(text),
    scrollToHeading: key => scrollTo(findByRole('heading', key)),
    scrollToCard: index => scrollTo(page.getByTestId(/^location-card/).nth(index)),
  };
}
