import {projectDataStored} from '../../mobile/src/store/projects/projectActions.js';
import {buildProjectData} from '../helpers/builders.js';
import {pickFiles} from '../helpers/pickFiles.js';
import {dispatchAction, tapButton} from '../helpers/preview.js';

export function tapTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).tap();
}

export function tapRadio(page, name) {
  return page.getByRole('radio', {name, exact: true}).tap();
}

/** Taps the filter chip whose name is `title` followed by a count. */
export function tapFilter(page, title) {
  return page.getByRole('radio', {name: title}).tap();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).first().waitFor();
}

export function scrollToText(page, text) {
  return page.getByText(text, {exact: true}).scrollIntoViewIfNeeded();
}

export function scrollToButton(page, name) {
  return page
    .getByRole('button', {name})
    .evaluate(button => button.scrollIntoView({block: 'center'}));
}

export function chooseFiles(page, buttonName, bytesByName) {
  return pickFiles(page, () => tapButton(page, buttonName), bytesByName);
}

export async function takePhoto(page, t) {
  await tapButton(page, t('camera:takePhoto'));
  await page.getByRole('img', {name: t('camera:review.photo')}).waitFor();
}

/** Stores `buildProjectData(fields)` and resolves to the project's id. */
export async function storeProject(page, fields) {
  const projectData = buildProjectData(fields);
  await dispatchAction(page, projectDataStored(projectData));
  return projectData.project.id;
}

/** Makes the next call of a service's method wait. Resolves to a handle of its `{resolve, reject}`. */
export function suspendNextCall(page, serviceName, methodName) {
  return page.evaluateHandle(
    names => {
      const service = window.preview.services[names.serviceName];
      const method = service[names.methodName];
      const pendingCall = Promise.withResolvers();
      service[names.methodName] = () => {
        service[names.methodName] = method;
        return pendingCall.promise;
      };
      return pendingCall;
    },
    {serviceName, methodName},
  );
}
