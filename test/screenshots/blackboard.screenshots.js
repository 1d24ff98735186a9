import {getBlackboardTerm} from '@sokuten/core';

import {customBlackboardStored} from '../../mobile/src/store/customBlackboards/customBlackboardsSlice.js';
import {itemUpdated} from '../../mobile/src/store/projects/itemsSlice.js';
import {buildCustomTemplate} from '../helpers/blackboards.js';
import {dispatchAction, navigateTo, tapButton} from '../helpers/preview.js';
import {defineScreenshots} from '../helpers/screenshots.js';
import {
  scrollToText,
  storeProject,
  suspendNextCall,
  tapRadio,
  tapTab,
} from './screenActions.js';

const ITEM_ROUTE = ['Blackboard', {itemId: 'width'}];
const CULVERT_ITEM_NAMES = [
  '▽',
  't1',
  't2',
  't3',
  't4',
  'w1',
  'w2',
  'h1',
  'h2',
  'L1',
  'L2',
];

defineScreenshots(
  'blackboard editor',
  async ({page, t, language, openApp, saveScreenshot}) => {
    await openApp({sample: '', route: ITEM_ROUTE});
    await page.getByRole('tablist').waitFor();
    await saveScreenshot('blackboard-templates');
    await tapRadio(page, t('blackboards:picker.filters.table'));
    await saveScreenshot('blackboard-templates-filtered');

    await tapTab(page, t('blackboards:tabs.editor'));
    await saveScreenshot('blackboard-editor');

    const field = page.getByRole('button', {
      name: getBlackboardTerm('actualValue', language),
      exact: true,
    });
    const {x, y, width, height} = await field.boundingBox();
    await field.hover();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y - height / 2, {steps: 8});
    await saveScreenshot('blackboard-editor-dragging');
    await page.mouse.up();
    await tapRadio(page, t('blackboards:editor.colors.white'));
    await saveScreenshot('blackboard-editor-overlap');

    await tapButton(page, t('blackboards:editor.reset'));
    await tapButton(
      page,
      t('blackboards:editor.selected', {
        name: getBlackboardTerm('actualValue', language),
      }),
    );
    await saveScreenshot('blackboard-editor-fields');
    await tapRadio(page, t('blackboards:editor.sketch'));
    await saveScreenshot('blackboard-editor-sketch');
  },
);

defineScreenshots(
  'custom blackboard',
  async ({page, t, language, openApp, saveScreenshot}) => {
    const name = language === 'ja' ? '第二工区' : 'Section 2';
    await openApp({
      sample: '',
      license: 'active',
      route: ['Blackboard', {itemId: 'revetment-item'}],
    });
    await tapButton(page, t('blackboards:custom.title'));
    await saveScreenshot('blackboard-custom-start');
    await tapButton(page, t('blackboards:custom.startBlank'));
    await saveScreenshot('blackboard-custom-blank');

    await tapButton(page, t('blackboards:custom.add'));
    await saveScreenshot('blackboard-custom-add');
    for (const key of ['projectName', 'pointLabel', 'actualValue']) {
      await tapButton(page, getBlackboardTerm(key, language));
      await tapButton(page, t('blackboards:custom.add'));
    }
    await tapButton(page, t('blackboards:custom.sketchBox'));
    await tapButton(page, t('blackboards:custom.add'));
    await tapButton(page, t('blackboards:custom.horizontalRule'));
    await saveScreenshot('blackboard-custom-rule');
    await tapButton(page, getBlackboardTerm('actualValue', language));
    await scrollToText(page, t('blackboards:custom.boardSize.width'));
    await saveScreenshot('blackboard-custom-field');

    await tapButton(page, t('blackboards:custom.save'));
    await tapButton(page, t('save'));
    await saveScreenshot('blackboard-custom-name-error');
    await page.getByRole('textbox').fill(name);
    await tapButton(page, t('save'));
    await saveScreenshot('blackboard-custom-saved');
    await tapButton(page, t('blackboards:picker.menu', {name}));
    await saveScreenshot('blackboard-custom-menu');
    await tapButton(page, t('delete'));
    await saveScreenshot('blackboard-custom-delete');
  },
);

defineScreenshots(
  'blackboard states',
  async ({page, t, openApp, saveScreenshot}) => {
    const template = buildCustomTemplate({
      name: '千曲川橋梁下部工・第二工区（夜間立会用）',
      sourceId: 'witness',
    });
    await openApp({sample: 'long', license: 'expired'});
    await dispatchAction(page, customBlackboardStored(template));
    await dispatchAction(
      page,
      itemUpdated({id: 'width', changes: {blackboardTemplateId: template.id}}),
    );
    await navigateTo(page, ...ITEM_ROUTE);
    await page.getByRole('tablist').waitFor();
    await saveScreenshot('blackboard-license-expired');
    await tapTab(page, t('blackboards:tabs.editor'));
    await saveScreenshot('blackboard-long-names');
    await tapButton(page, t('back'));

    const items = CULVERT_ITEM_NAMES.map(name => ({
      name,
      points: [{designValue: '400', actualValue: '406'}],
    }));
    const workTypes = [{id: 'culvert', name: '函渠工', items}, {id: 'empty'}];
    await storeProject(page, {workTypes});
    await navigateTo(page, 'Blackboard', {workTypeId: 'culvert'});
    await saveScreenshot('blackboard-station-crowded');
    await tapButton(page, t('blackboards:station.chooseItems'));
    await saveScreenshot('blackboard-station-items');
    await tapButton(page, t('save'));
    await saveScreenshot('blackboard-station-partial');
    await tapButton(page, t('back'));

    await navigateTo(page, 'Blackboard', {workTypeId: 'empty'});
    await saveScreenshot('blackboard-station-empty');
    await tapButton(page, t('back'));

    const pendingLoad = await suspendNextCall(
      page,
      'blackboardFont',
      'loadFont',
    );
    await navigateTo(page, ...ITEM_ROUTE);
    await saveScreenshot('blackboard-loading');
    await pendingLoad.evaluate(({reject}) =>
      reject(new Error('Font file is unreadable')),
    );
    await saveScreenshot('blackboard-load-failed');
  },
);

defineScreenshots(
  'custom station table',
  async ({page, t, language, openApp, saveScreenshot}) => {
    await openApp({
      sample: '',
      license: 'active',
      route: ['Blackboard', {workTypeId: 'subbase'}],
    });
    await tapTab(page, t('blackboards:tabs.editor'));
    await saveScreenshot('blackboard-table-editor');

    await tapTab(page, t('blackboards:tabs.templates'));
    await tapRadio(page, t('blackboards:picker.filters.custom'));
    await saveScreenshot('blackboard-table-no-custom');
    await tapButton(page, t('blackboards:custom.title'));
    await tapButton(page, t('blackboards:custom.startBlank'));
    await saveScreenshot('blackboard-table-missing');

    for (const key of [
      'projectName',
      'pointLabel',
      'itemName',
      'designValue',
      'actualValue',
      'judgement',
    ]) {
      await tapButton(page, t('blackboards:custom.add'));
      await tapButton(page, getBlackboardTerm(key, language));
    }
    await scrollToText(page, t('blackboards:custom.rowCount'));
    await saveScreenshot('blackboard-table-custom');
  },
);
