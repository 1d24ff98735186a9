import assert from 'node:assert/strict';

import {uploadPart} from './storedTransfers.js';
import {
  buildPhotographedProject,
  buildTransferParts,
} from './transferPackages.js';

/** Requests office pages of a test `server` as the browser of `account` does. Without an account it is signed out. */
export function createOfficeClient(server, account) {
  const headers = account ? {Cookie: `sokuten_session=${account.token}`} : {};
  return {
    get: path => server.request.get(`/office${path}`).set(headers),
    post: path =>
      server.request
        .post(`/office${path}`)
        .set({...headers, Origin: server.url}),
  };
}

/** Uploads `parts` as the phone of `account` does, and resolves to the transfer's path under `/office`. */
export async function sendParts(server, account, parts) {
  let transferId;
  for (const part of parts) {
    const response = await uploadPart(server, account, part).expect(201);
    transferId = response.body.id;
  }
  return `/transfers/${transferId}`;
}

/** The paths of the pages about the first item and its first photo. */
function buildPagePaths(transferPath, {items: [item]}) {
  return {
    photoPath: `${transferPath}/photos/${item?.photos[0]?.id}`,
    albumPath: `${transferPath}/albums/${item?.workTypeId}`,
    reportPath: `${transferPath}/reports/${item?.workTypeId}`,
  };
}

/** Sends `project`, a result of `buildPhotographedProject`, from a new account under a new license. */
export async function sendProject(server, project) {
  const {projectData, bytesByFileUri} =
    project ?? (await buildPhotographedProject());
  const license = await server.createLicense();
  const sender = await server.createAccount({license});
  const parts = await buildTransferParts({projectData, bytesByFileUri});
  const path = await sendParts(server, sender, parts);
  return {
    license,
    sender,
    office: createOfficeClient(server, sender),
    path,
    ...buildPagePaths(path, projectData),
    parts,
    projectData,
    bytesByFileUri,
  };
}

/** Sends the project of `fields` after `editProject({projectData, bytesByFileUri, item, photo})` has changed it. */
export async function sendEditedProject(server, editProject, fields) {
  const project = await buildPhotographedProject(fields);
  const [item] = project.projectData.items;
  await editProject({...project, item, photo: item.photos[0]});
  return sendProject(server, project);
}

/** Returns the text of an HTML response, without tags and with single spaces. */
export function extractText(response) {
  return response.text
    .replace(/<[^>]*>/g, ' ')
    .replaceAll('&#x2F;', '/')
    .replace(/\s+/g, ' ');
}

export async function assertPageText(office, path, pattern) {
  assert.match(extractText(await office.get(path)), pattern);
}
