import {createServicesWithFiles} from './photoFiles.js';
import {renderApp} from './renderApp.js';

/** Renders the app with a `project` from `buildPhotographedProject`. `options` are renderApp's. */
export async function renderProject({projectData, bytesByFileUri}, options) {
  const services = await createServicesWithFiles(bytesByFileUri);
  return renderApp({projectData, services, ...options});
}
