import {screen} from '@testing-library/react-native';

import {createServicesWithFiles} from './projectFiles.js';
import {advanceTime, renderApp} from './renderApp.js';

// Long enough for the zero-delay timers with which a job yields to the event loop.
const JOB_DURATION_MS = 10;

/** Renders the app with a `project` from `buildPhotographedProject`. `options` are renderApp's. */
export async function renderProject({projectData, bytesByFileUri}, options) {
  const services = await createServicesWithFiles(bytesByFileUri);
  return renderApp({projectData, services, ...options});
}

/** Presses a control and waits for the job that it starts. */
export async function pressControl({user}, role, name) {
  await user.press(screen.getByRole(role, {name}));
  await advanceTime(JOB_DURATION_MS);
}

export function pressButton(app, name) {
  return pressControl(app, 'button', name);
}
