import {
  expect,
  openApp,
  tapButton,
  test,
  waitForApp,
} from '../helpers/preview.js';

async function createProject(page, name) {
  await tapButton(page, 'New project');
  await page.getByLabel('Project name').fill(name);
  await tapButton(page, 'Create project');
  await page.getByText('Add the first work type').waitFor();
  await tapButton(page, 'Back');
}

function getProjectCard(page, name) {
  return page.getByRole('button', {name, exact: true});
}

test('acceptance check 1: a new project replaces the empty state', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'Skip');
  await expect(page.getByText('Create your first project')).toBeVisible();

  await createProject(page, 'Road Repair');

  await expect(getProjectCard(page, 'Road Repair')).toBeVisible();
});

test('a project is still listed after a restart', async ({page}) => {
  await openApp(page, {skipWelcome: ''});
  await createProject(page, 'Road Repair');

  await page.reload();
  await waitForApp(page);

  await expect(getProjectCard(page, 'Road Repair')).toBeVisible();
});
