import {createHash} from 'node:crypto';
import {gzipSync} from 'node:zlib';

import {Router} from 'express';

import {requireSession} from '../middleware/sessions.js';

export function createSketchesRouter(dependencies) {
  const router = Router();
  const json = Buffer.from(JSON.stringify(dependencies.sketchPack));
  const compressedJson = gzipSync(json);
  // The tag is weak because both encodings share it.
  const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;

  router.get('/pack', requireSession(dependencies), (request, response) => {
    response.type('json').vary('Accept-Encoding');
    response.set({
      ETag: etag,
      // Clients see only decompressed bytes, so Content-Length cannot give them progress.
      'X-Uncompressed-Length': json.length,
    });
    // Express skips this comparison on `Cache-Control: no-cache`, which fetch adds to a conditional request.
    if (request.get('If-None-Match') === etag) {
      response.status(304).end();
    } else if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(compressedJson);
    } else {
      response.send(json);
    }
  });

  return router;
}
