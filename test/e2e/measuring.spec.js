import {projectDataStored} from '../../mobile/src/store/projects/projectActions.js';
import {buildProjectData} from '../helpers/builders.js';
import {listKeyNames} from '../helpers/keypad.js';
import {
  captureSharedFile,
  dispatchAction,
  expect,
  getStoreState,
  navigateTo,
  openApp,
  tapButton,
  test,
} from '../helpers/preview.js';
import {readPdf} from '../helpers/readPdf.js';
import {
  formatDesignTable,
  SUBBASE_ITEMS,
  SUBBASE_STATIONS,
} from '../helpers/subbaseSurvey.js';

const TAPS_PER_STATION = 5;
const LONG_PRESS_DURATION_MS = 500;

async function openProject(page, projectFields, route) {
  await openApp(page, {skipWelcome: ''});
  await dispatchAction(
    page,
    projectDataStored(buildProjectData(projectFields)),
  );
  await navigateTo(page, ...route);
}

/** Opens a sheet of `pointCount` points with a design value of 500 mm and a standard of ±10 mm. */
function openSheet(page, {pointCount = 1, pointId} = {}) {
  const points = Array.from({length: pointCount}, (_, index) => ({
    id: `point-${index}`,
    designValue: '500',
  }));
  const item = {id: 'width', standardMin: '-10', standardMax: '10', points};
  return openProject(page, {items: [item]}, [
    'Sheet',
    {itemId: item.id, pointId},
  ]);
}

async function typeValue(page, text) {
  for (const name of listKeyNames(text)) {
    await tapButton(page, name);
  }
}

function getRow(page, label) {
  return page.getByRole('row', {name: label, exact: true});
}

/** Resolves to the number of touches that the page receives during `runInteraction`. */
async function countTouches(page, runInteraction) {
  const counter = await page.evaluateHandle(() => {
    const touches = {count: 0};
    window.addEventListener('touchstart', () => (touches.count += 1), true);
    return touches;
  });
  await runInteraction();
  return counter.evaluate(touches => touches.count);
}

test('acceptance check 2: 496 against a design of 500 mm shows −4 immediately', async ({
  page,
}) => {
  await openSheet(page);

  await typeValue(page, '496');

  await expect(
    getRow(page, 'No.0').getByText('−4', {exact: true}),
  ).toBeVisible();
});

test('acceptance check 3: −4 passes at ±10, and 480 fails', async ({page}) => {
  await openSheet(page);
  await typeValue(page, '496');
  await tapButton(page, 'Next');
  await expect(getRow(page, 'No.0')).toContainText('Pass');

  await tapButton(page, 'No.0 · Actual');
  await typeValue(page, '480');

  await expect(getRow(page, 'No.0')).toContainText('Fail');
});

test('the active row of a 500-point sheet stays in view', async ({page}) => {
  await openSheet(page, {pointCount: 500, pointId: 'point-400'});

  await test.step('on opening', () =>
    expect(getRow(page, 'No.400')).toBeInViewport({ratio: 1}));

  await test.step('after Next', async () => {
    await tapButton(page, 'Next');
    await tapButton(page, 'Next');
    await expect(getRow(page, 'No.402')).toBeInViewport({ratio: 1});
  });

  await test.step('on a key press after scrolling away', async () => {
    await getRow(page, 'No.392').scrollIntoViewIfNeeded();
    await expect(getRow(page, 'No.402')).not.toBeInViewport();
    await typeValue(page, '496');
    await expect(getRow(page, 'No.402')).toBeInViewport({ratio: 1});
  });
});

for (const overshootPx of [0, 10]) {
  test(`dropping a point ${overshootPx} px past another row reorders the sheet`, async ({
    page,
  }) => {
    await openSheet(page, {pointCount: 3});
    await tapButton(page, 'Points');
    await tapButton(page, 'Reorder points');
    const getRowY = async label =>
      (await page.getByLabel(`Move ${label} up`).boundingBox()).y;
    const x = page.viewportSize().width / 2;
    const [startY, endY] = [await getRowY('No.0'), await getRowY('No.2')];

    await page.mouse.move(x, startY);
    await page.mouse.down();
    await page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await page.mouse.move(x, endY + overshootPx, {steps: 10});
    await page.mouse.up();
    await expect(page.getByLabel('Move No.0 down')).toBeDisabled();
    await tapButton(page, 'Back');

    await expect(page.getByRole('row')).toContainText(['No.1', 'No.2', 'No.0']);
  });
}

test('21 stations go from a pasted table to the shared PDF at 5 taps a station', async ({
  page,
}) => {
  test.slow();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const items = SUBBASE_ITEMS.map(({fields}) => fields);
  await openProject(page, {project: {id: 'road'}, items}, [
    'Project',
    {projectId: 'road'},
  ]);

  async function measureStation(actualValues) {
    for (const [index, value] of actualValues.entries()) {
      await typeValue(page, value);
      await tapButton(
        page,
        index < actualValues.length - 1 ? 'Next' : 'Photograph point',
      );
    }
    await tapButton(page, 'Take photo');
    await tapButton(page, 'Save');
  }

  await test.step('paste the design values', async () => {
    await page.evaluate(
      text => navigator.clipboard.writeText(text),
      formatDesignTable(),
    );
    await tapButton(page, 'By station');
    await tapButton(page, 'Import design values');
    await tapButton(page, 'Paste cells');
    await tapButton(page, 'Import');
  });

  for (const {label, points} of SUBBASE_STATIONS) {
    await test.step(`measure and photograph ${label}`, async () => {
      const actualValues = points.map(point => point.actualValue);
      await expect(
        page.getByRole('button', {name: 'Go to station'}),
      ).toContainText(label);
      const touchCount = await countTouches(page, () =>
        measureStation(actualValues),
      );
      expect(touchCount - actualValues.join('').length).toBe(TAPS_PER_STATION);
    });
  }

  await tapButton(page, 'Report');

  await test.step('one photo a station holds its three values', async () => {
    const {items: itemsById} = await getStoreState(page);
    const photographedValues = Object.values(itemsById)
      .flatMap(item => item.photos)
      .map(photo => photo.blackboardSnapshot.rows.map(row => row.actualValue));
    expect(photographedValues).toEqual(
      SUBBASE_STATIONS.map(({points}) =>
        points.map(point => point.actualValue),
      ),
    );
  });

  await tapButton(page, 'Share PDF');
  const pdf = await captureSharedFile(page, () =>
    tapButton(page, 'This work type'),
  );
  const pages = await readPdf(pdf.bytes);

  for (const [index, {fields, statistics}] of SUBBASE_ITEMS.entries()) {
    await test.step(`the form of ${fields.name} has the expected figures`, () => {
      const formText = pages
        .map(({text}) => text)
        .filter(text => text.includes(fields.name))
        .join(' ');
      expect(formText).toContain(Object.values(statistics).join(' '));
      for (const {label, points} of SUBBASE_STATIONS) {
        expect(formText).toContain(
          [label, ...Object.values(points[index])].join(' '),
        );
      }
    });
  }
});
