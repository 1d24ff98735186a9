import {setImmediate} from 'node:timers/promises';

import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from './renderApp.js';

// jszip takes a few turns of the real event loop for each file.
const JOB_TURN_COUNT = 100;

/** Runs the event loop, and the zero-delay timers with which a job yields to it. */
function runPendingJob() {
  return act(async () => {
    for (let turn = 0; turn < JOB_TURN_COUNT; turn += 1) {
      jest.advanceTimersByTime(0);
      await setImmediate();
    }
  });
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

/** Presses the controls of `role` that have `names` in order, and waits for the job that each starts. */
export async function pressControls(role, ...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole(role, {name}));
    await runPendingJob();
    await advanceTime();
  }
}

export function pressButtons(...names) {
  return pressControls('button', ...names);
}
