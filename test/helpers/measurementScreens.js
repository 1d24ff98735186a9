import {screen, within} from '@testing-library/react-native';

import {selectItem} from '../../mobile/src/store/projects/projectSelectors.js';
import {createFakeServices} from '../fakes/createFakeServices.js';
import {createMemoryStorage} from '../fakes/createMemoryStorage.js';
import {pressButtons} from './controls.js';
import {listKeyNames} from './keypad.js';
import {loadStore} from './loadStore.js';

/** Types `text` on the keypad, where `-` is the sign key and `<` backspace. */
export function typeValue(text) {
  return pressButtons(...listKeyNames(text));
}

export function photographPoint() {
  return pressButtons('Photograph point', 'Take photo', 'Save');
}

/** The queries of the table row whose point or item is called `title`. */
export function getRow(title) {
  return within(screen.getByLabelText(title));
}

/** The cell that the keypad edits. */
export function getActiveCell() {
  return screen.getByRole('button', {selected: true});
}

export function listPointValues(store, itemId, field) {
  return selectItem(store.getState(), itemId).points.map(point => point[field]);
}

/** Resolves to the store that a new process would load if this one were killed now. */
export function loadStoreAfterKill({keyValueStorage}) {
  const storageCopy = createMemoryStorage(new Map(keyValueStorage.values));
  return loadStore(createFakeServices({keyValueStorage: storageCopy}));
}
