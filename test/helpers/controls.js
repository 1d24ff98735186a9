import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from './renderApp.js';

// Long enough for the zero-delay timers with which a job yields to the event loop.
const JOB_DURATION_MS = 10;

export function getButton(name) {
  return screen.getByRole('button', {name});
}

/** Presses the controls of `role` that have `names` in order, and waits for the job that each starts. */
export async function pressControls(role, ...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole(role, {name}));
    await advanceTime(JOB_DURATION_MS);
  }
}

export function pressButtons(...names) {
  return pressControls('button', ...names);
}
