import { expect } from '@playwright/test';

/** Operates the app as a traveller does. Locators skip the screens that are covered. */
export class AppDriver {
  constructor(page, previewUrl) {
    this.page = page;
    this.previewUrl = previewUrl;
  }

  /** `preview` is the dev entry's `{ serverUrl, datasetFile }`. */
  async launch(preview) {
    await this.page.addInitScript((settings) => {
      window.nightlotPreview = settings;
      window.openedUrls = [];
      window.open = (url) => window.openedUrls.push(url);
    }, preview);
    await this.restart();
  }

  async restart() {
    await this.page.goto(this.previewUrl);
    const permission = await this.page.evaluate(
      async () => (await navigator.permissions.query({ name: 'geolocation' })).state,
    );
    const origin = permission === 'granted' ? 'you' : 'the map centre';
    await expect(this.getText(`Nearest allowed to ${origin}`)).toBeVisible();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getChoice(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getChip(label) {
    return this.getChoice(new RegExp(`^${label},`));
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getRows() {
    return this.getByTestId('location-card');
  }

  getOpenedUrls() {
    return this.page.evaluate(() => window.openedUrls);
  }

  /** Returns the number of locations that the map's pins and clusters stand for. */
  async countMappedLocations() {
    const clusterTexts = await this.getByTestId('cluster').allInnerTexts();
    return clusterTexts.reduce(
      (sum, text) => sum + parseInt(text, 10),
      await this.getByTestId('pin').count(),
    );
  }

  async tapButtons(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  searchList(text) {
    return this.page.getByRole('searchbox').fill(text);
  }

  /** From the Map, opens a location's Detail through the List. */
  async openLocation(name) {
    await this.tapButtons('List');
    await this.getRows().filter({ hasText: name }).click();
  }

  async chooseGpxFile(text) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.tapButtons('Choose a GPX file');
    const chooser = await chooserPromise;
    await chooser.setFiles({
      name: 'trip.gpx',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text),
    });
  }

  async importGpx(text) {
    await this.tapButtons('Import GPX');
    await this.chooseGpxFile(text);
    await this.tapButtons('Import');
  }

  async fillNewLocation(name) {
    await this.tapButtons('Add a location');
    await this.getField('Name').fill(name);
    await this.getChoice('Casino').click();
  }

  /** From Detail, in three taps. */
  async reportStatus(label, comment = '') {
    await this.tapButtons('Location Comment');
    await this.getChoice(label).click();
    await this.getField('Comment').fill(comment);
    await this.tapButtons('Send');
    await expect(this.getByTestId('verdict')).toBeVisible();
  }

  async dragBy(locator, deltaX, deltaY = 0) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
    await this.page.mouse.up();
  }
}
