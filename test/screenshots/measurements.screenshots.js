import {
  itemAdded,
  itemUpdated,
  photoAdded,
  pointsUpserted,
} from '../../mobile/src/store/projects/itemsSlice.js';
import {buildItem, buildPhoto} from '../helpers/builders.js';
import {
  dispatchAction,
  getStoreState,
  navigateTo,
  tapButton,
} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {
  fillField,
  scrollToButton,
  storeProject,
  tapFilter,
} from './screenActions.js';

async function typeValue(page, t, text) {
  for (const character of text) {
    await tapButton(
      page,
      character === '.' ? t('measurements:keypad.decimalPoint') : character,
    );
  }
}

defineScreenshots('sheet', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({sample: '', route: ['Sheet', {itemId: 'width'}]});
  const item = (await getStoreState(page)).items.width;
  for (const point of [
    ...item.points.slice(0, 2),
    {...item.points[3], actualValue: '7021'},
  ]) {
    await dispatchAction(
      page,
      photoAdded(buildPhoto({entries: [{item, point}]})),
    );
  }
  await typeValue(page, t, '7012');
  await saveScreenshot('measurements-sheet');
  await typeValue(page, t, '0');
  await tapButton(page, t('measurements:keypad.next'));
  await saveScreenshot('measurements-outlier');
  await tapButton(page, t('measurements:outlier.retype'));
  await typeValue(page, t, '6949.6');
  await saveScreenshot('measurements-rounded-pass');
  await typeValue(page, t, '2345');
  await saveScreenshot('measurements-key-error');

  await tapButton(page, t('moreActions'));
  await saveScreenshot('measurements-sheet-menu');
  await tapButton(page, t('close'));
  await tapButton(page, t('measurements:keypad.hide'));
  await saveScreenshot('measurements-sheet-without-keypad');

  await tapButton(page, t('measurements:point.actions', {name: 'No.1'}));
  await tapButton(page, t('measurements:point.delete'));
  await saveScreenshot('measurements-point-deletion');
  await tapButton(page, t('cancel'));
  await tapButton(page, t('measurements:point.actions', {name: 'No.1'}));
  await saveScreenshot('measurements-point-menu');
  await tapButton(page, t('measurements:point.rename'));
  await page.getByRole('textbox').fill('No.2');
  await tapButton(page, t('save'));
  await saveScreenshot('measurements-rename-error');
  await tapButton(page, t('close'));
  await tapButton(page, t('measurements:sheet.points'));
  await saveScreenshot('measurements-points-menu');
  await tapButton(page, t('measurements:add.one'));
  await saveScreenshot('measurements-add-point');
  await tapButton(page, t('measurements:point.designValue'));
  await saveScreenshot('measurements-keypad-sheet');
  await tapButton(page, t('done'));
  await page
    .getByRole('button', {name: '7', exact: true})
    .waitFor({state: 'detached'});
  await tapButton(page, t('close'));
  await navigateTo(page, 'PointOrder', {itemId: 'width'});
  await tapButton(page, t('measurements:order.sort'));
  await saveScreenshot('measurements-order');
});

defineScreenshots('station', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({
    sample: '',
    photos: '',
    route: ['Station', {workTypeId: 'subbase'}],
  });
  await typeValue(page, t, '7012');
  await saveScreenshot('measurements-station');
  await tapButton(page, t('measurements:keypad.hide'));
  await saveScreenshot('measurements-station-without-keypad');
  await tapButton(page, t('moreActions'));
  await saveScreenshot('measurements-station-menu');
  await tapButton(page, t('close'));
  await tapButton(page, t('measurements:station.choose'));
  await saveScreenshot('measurements-station-picker');
  await tapButton(page, t('close'));
  await navigateTo(page, 'Todo', {projectId: 'road', filter: 'unmeasured'});
  await saveScreenshot('measurements-todo');
  for (const filter of ['failed', 'outdated']) {
    await tapFilter(page, t(`measurements:todo.filters.${filter}`));
    await saveScreenshot(`measurements-todo-${filter}`);
  }
  await tapButton(page, t('back'));
  await navigateTo(page, 'Todo', {projectId: 'drainage', filter: 'unmeasured'});
  await saveScreenshot('measurements-todo-empty');
});

defineScreenshots(
  'new work type',
  async ({page, t, openApp, saveScreenshot}) => {
    const workTypeId = 'wall';
    await openApp({skipWelcome: ''});
    await storeProject(page, {workTypes: [{id: workTypeId}]});
    await navigateTo(page, 'Station', {workTypeId});
    await saveScreenshot('measurements-station-without-items');
    const names = ['w1', 'w2', 'w3', 'h1', 'h2', 'h3', 't1', 't2', 't3'];
    for (const [sortOrder, name] of names.entries()) {
      await dispatchAction(
        page,
        itemAdded(buildItem({workTypeId, name, sortOrder})),
      );
    }
    await saveScreenshot('measurements-station-without-points');
    await tapButton(page, t('measurements:add.generate'));
    await fillField(page, t('measurements:generate.lastNumber'), '600');
    await saveScreenshot('measurements-generate-too-many');
    await fillField(page, t('measurements:generate.lastNumber'), '1');
    await tapButton(
      page,
      t('measurements:generate.submit', {count: 2 * names.length}),
    );
    await typeValue(page, t, '450');
    await saveScreenshot('measurements-fill-down');
    await tapButton(page, t('measurements:keypad.fillDown'));
    await saveScreenshot('measurements-undo');
    await tapButton(page, t('measurements:keypad.hide'));
    await scrollToButton(page, t('measurements:sheet.blackboard'));
    await saveScreenshot('measurements-station-many-items');
  },
);

defineScreenshots('long texts', async ({page, t, openApp, saveScreenshot}) => {
  await openApp({
    sample: 'long',
    route: ['Station', {workTypeId: 'subbase'}],
  });
  await saveScreenshot('measurements-station-long');
  await dispatchAction(
    page,
    itemUpdated({
      id: 'elevation',
      changes: {differenceUnit: 'm', standardMin: '-0.025'},
    }),
  );
  await dispatchAction(
    page,
    pointsUpserted([
      {
        id: 'elevation-11',
        itemId: 'elevation',
        label: 'No.11+15.500 右側取付道路',
        designValue: '1012.665',
        actualValue: '1012.663',
      },
      {
        id: 'elevation-12',
        itemId: 'elevation',
        label: 'No.12+10',
        designValue: '1012.705',
      },
      {
        id: 'elevation-13',
        itemId: 'elevation',
        designValue: null,
        actualValue: '12.741',
      },
    ]),
  );
  await navigateTo(page, 'Sheet', {itemId: 'elevation'});
  await typeValue(page, t, '1012.659');
  await saveScreenshot('measurements-sheet-long');
  await navigateTo(page, 'Todo', {projectId: 'road', filter: 'failed'});
  await saveScreenshot('measurements-todo-long');
});
