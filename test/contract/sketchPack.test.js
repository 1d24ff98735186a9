import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  PACK_CATEGORIES,
  SAMPLE_SKETCHES,
} from '../../mobile/src/features/sketches/packSummary.js';
import {listCategories} from '../../mobile/src/features/sketches/sketchSearch.js';
import {sketchPackSchema} from '../../mobile/src/services/api/responses.js';
import {buildSketchPack} from '../../server/src/sketches/buildSketchPack.js';

const OUTDATED_MESSAGE =
  'packSummary.js is outdated. Run: node dev/scripts/writePackSummary.js';

const pack = JSON.parse(JSON.stringify(buildSketchPack()));

test('the app accepts the server’s pack', () => {
  assert.doesNotThrow(() => sketchPackSchema.parse(pack));
});

test('the bundled categories and counts are the pack’s', () => {
  assert.deepEqual(
    PACK_CATEGORIES,
    listCategories(pack.sketches),
    OUTDATED_MESSAGE,
  );
});

test('the bundled samples are the pack’s', () => {
  const packSamples = SAMPLE_SKETCHES.map(({id}) =>
    pack.sketches.find(sketch => sketch.id === id),
  );

  assert.deepEqual(SAMPLE_SKETCHES, packSamples, OUTDATED_MESSAGE);
});
