import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import path from 'node:path';

import express from 'express';

const OUTPUT_DIRECTORY = path.resolve('output/preview');

/** Playwright global setup: builds and serves the preview, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--max-workers',
      String(availableParallelism()),
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: 'dev',
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
