import { expect } from '@playwright/test';
import { AxeBuilder } from '@axe-core/playwright';
import { createGpxText } from '../support/fictionalData.js';
import { LONG_NAME } from '../support/testDirectory.js';
import { test } from './support/fixtures.js';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const GPX_TEXT = createGpxText(
  [
    [38, -110],
    [40, -101],
    [40, -99],
  ],
  { name: LONG_NAME },
);

async function openFromDetail(app, ...buttonNames) {
  await app.openLocation(LONG_NAME);
  await app.tapButtons(...buttonNames);
}

// Each function leads from the Map to one screen or state.
const STEPS_BY_SCREEN = {
  map: () => {},
  'map offline and empty': async (app) => {
    await app.setOffline(true);
    await app.getByTestId('map').hover();
    await app.page.mouse.wheel(0, -600);
    await expect(app.getText('No stops in this view.')).toBeVisible();
  },
  'map with a route': async (app) => {
    await openFromDetail(app, 'Route');
    await expect(app.getByTestId('active-route')).toBeVisible();
  },
  categories: (app) => app.tapButtons('Categories'),
  list: (app) => app.tapButtons('List'),
  'list with no match': async (app) => {
    await app.tapButtons('List');
    await app.searchList('moab');
  },
  detail: (app) => openFromDetail(app),
  'detail offline': async (app) => {
    await app.setOffline(true);
    await app.openLocation("Tester's Club");
  },
  weather: (app) => openFromDetail(app, 'Weather'),
  'street view': (app) => openFromDetail(app, 'Street View'),
  correction: (app) => openFromDetail(app, 'Location Comment'),
  'status confirmation': (app) => openFromDetail(app, 'Location Comment', 'Send'),
  'new location with errors': (app) => app.tapButtons('Add a location', 'Send'),
  submissions: async (app) => {
    await app.fillNewLocation(LONG_NAME);
    await app.tapButtons('Send', 'Settings', /^My Submissions/);
    await expect(app.page.getByRole('alert')).toBeHidden();
  },
  'no favourites': (app) => app.tapButtons('Favourites'),
  favourites: (app) => openFromDetail(app, 'Add to favourites', 'Back', 'Back', 'Favourites'),
  'gpx refused': async (app) => {
    await app.tapButtons('Import GPX');
    await app.chooseGpxFile('<gpx><wpt/></gpx>');
  },
  'gpx draft': async (app) => {
    await app.tapButtons('Import GPX');
    await app.chooseGpxFile(GPX_TEXT);
  },
  'saved routes': async (app) => {
    await app.importGpx(GPX_TEXT);
    await app.tapButtons('Import GPX', 'Saved Routes (1)');
  },
  'route stops': async (app) => {
    await app.importGpx(GPX_TEXT);
    await app.tapButtons('Stops along route');
  },
  settings: (app) => app.tapButtons('Settings'),
};

/** Runs in the page. Returns the controls that are under 44 points or extend past its sides. */
function findUndersizedOrClippedControls(controls) {
  return controls
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      const isClipped =
        !control.closest('.preview-map') && (left < 0 || right > window.innerWidth + 0.5);
      return width < 43.5 || height < 43.5 || isClipped;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    for (const [screenName, openScreen] of Object.entries(STEPS_BY_SCREEN)) {
      test(`${screenName} is accessible`, async ({ connectedApp, page }) => {
        await openScreen(connectedApp);
        await page.screenshot({
          path: `test-results/screens/${viewport.width} ${screenName}.png`,
          animations: 'disabled',
        });

        const controls = page.locator(
          'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=link]',
        );
        expect(
          await controls.filter({ visible: true }).evaluateAll(findUndersizedOrClippedControls),
        ).toEqual([]);
        // The imagery page is someone else's, and its sandbox blocks axe.
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ iframes: false })
          .analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
        expect(seriousViolations).toEqual([]);
      });
    }
  });
}
