import {inspectCapture} from '@sokuten/core';
import {z} from 'zod';

import {findSharedEntries} from '../db/transferContents.js';
import {readPartEntry} from '../exports/exportFiles.js';

const builtInSketchSchema = z.object({
  drawing: z.object({
    width: z.number(),
    height: z.number(),
    paths: z.array(
      z.object({
        d: z.string(),
        strokeWidth: z.number(),
        isFilled: z.boolean().optional(),
      }),
    ),
    labels: z.array(
      z.object({
        text: z.string(),
        x: z.number(),
        y: z.number(),
        fontSize: z.number(),
        anchor: z.string(),
      }),
    ),
  }),
});

/** Sketch files are not validated on receipt. One that cannot be parsed gives null and is left out. */
function parseSketchGraphic(sketch, bytes) {
  try {
    if (sketch.source === 'builtin') {
      return builtInSketchSchema.parse(JSON.parse(bytes));
    }
    return {
      ...inspectCapture(bytes),
      uri: `data:image/jpeg;base64,${bytes.toString('base64')}`,
    };
  } catch {
    return null;
  }
}

/** Resolves to the graphics of `sketches` by id, as core's documents take them. */
export async function loadSketchGraphics(
  {database, exportDirectory},
  transfer,
  sketches,
) {
  const partKey = {senderId: transfer.senderId, partId: transfer.parts[0].id};
  const {sketchEntries} = await findSharedEntries(database, partKey.partId);
  const storedSketches = sketches.filter(({id}) =>
    Object.hasOwn(sketchEntries, id),
  );
  const graphics = {};
  for (const sketch of storedSketches) {
    const bytes = await readPartEntry(exportDirectory, {
      ...partKey,
      zipEntry: sketchEntries[sketch.id],
    });
    graphics[sketch.id] = parseSketchGraphic(sketch, bytes);
  }
  return graphics;
}
