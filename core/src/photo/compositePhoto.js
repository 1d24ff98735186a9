// On a phone this file runs on a worklet runtime. So it imports nothing, each
// function has the 'worklet' directive, and each is defined above its callers.

// Values of Skia's enums.
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_NEAREST = 1;
const PAINT_STYLE_FILL = 0;
const PAINT_STYLE_STROKE = 1;
const STROKE_CAP_ROUND = 1;
const STROKE_JOIN_ROUND = 1;
const IMAGE_FORMAT_JPEG = 3;

const JPEG_QUALITY = 88;
const QUARTER_TURN_DEGREES = 90;
const QUARTER_TURNS_PER_TURN = 4;

function isLandscape({widthPx, heightPx}) {
  'worklet';
  return widthPx > heightPx;
}

function rotateSize({widthPx, heightPx}, quarterTurns) {
  'worklet';
  return quarterTurns % 2 === 0
    ? {widthPx, heightPx}
    : {widthPx: heightPx, heightPx: widthPx};
}

/** Discards an estimate that would leave the source lying across the frame. */
function correctQuarterTurns({sourceSize, frameSize, quarterTurns}) {
  'worklet';
  const needsOddTurns = isLandscape(sourceSize) !== isLandscape(frameSize);
  const hasOddTurns = quarterTurns % 2 === 1;
  if (hasOddTurns === needsOddTurns) {
    return quarterTurns % QUARTER_TURNS_PER_TURN;
  }
  if (!needsOddTurns) {
    return 0;
  }
  // Assumes the usual landscape grip, with the top of the phone to the left.
  return isLandscape(frameSize) ? QUARTER_TURNS_PER_TURN - 1 : 1;
}

/**
 * Fits an upright source into the frame that the user saw, and returns
 * `{widthPx, heightPx, quarterTurns, scale}`. The parameter `quarterTurns` is an
 * estimate of the clockwise rotation. A small source shrinks the frame and is
 * never upscaled.
 */
export function planPhotoGeometry({sourceSize, frameSize, quarterTurns}) {
  'worklet';
  const correctedTurns = correctQuarterTurns({
    sourceSize,
    frameSize,
    quarterTurns,
  });
  const rotatedSize = rotateSize(sourceSize, correctedTurns);
  const coverScale = Math.max(
    frameSize.widthPx / rotatedSize.widthPx,
    frameSize.heightPx / rotatedSize.heightPx,
  );
  const frameDivisor = Math.max(coverScale, 1);
  return {
    widthPx: Math.round(frameSize.widthPx / frameDivisor),
    heightPx: Math.round(frameSize.heightPx / frameDivisor),
    quarterTurns: correctedTurns,
    scale: Math.min(coverScale, 1),
  };
}

/** Adds a Skia object to `job.resources` for disposal. Skia reports a failure by returning null. */
function trackResource(job, resource, callName) {
  'worklet';
  if (!resource) {
    throw new Error(`Skia ${callName} returned null`);
  }
  job.resources.push(resource);
  return resource;
}

/** The decoder applies the Exif orientation. */
function decodeImage(job, bytes) {
  'worklet';
  // Native Data.fromBytes copies the whole buffer and ignores a view's bounds.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  const data = trackResource(
    job,
    job.Skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes)),
    'Data.fromBytes',
  );
  return trackResource(
    job,
    job.Skia.Image.MakeImageFromEncoded(data),
    'Image.MakeImageFromEncoded',
  );
}

/** Draws `image` centred on the origin. drawImageRect would alias when it downscales. */
function drawScaledImage(canvas, image, scale) {
  'worklet';
  canvas.scale(scale, scale);
  canvas.drawImageOptions(
    image,
    -image.width() / 2,
    -image.height() / 2,
    FILTER_MODE_LINEAR,
    MIPMAP_MODE_NEAREST,
    null,
  );
}

function drawScene(canvas, source, geometry) {
  'worklet';
  canvas.save();
  canvas.translate(geometry.widthPx / 2, geometry.heightPx / 2);
  canvas.rotate(geometry.quarterTurns * QUARTER_TURN_DEGREES, 0, 0);
  drawScaledImage(canvas, source, geometry.scale);
  canvas.restore();
}

function drawImageNode(canvas, node, image) {
  'worklet';
  const containScale = Math.min(
    node.width / image.width(),
    node.height / image.height(),
  );
  canvas.translate(node.x + node.width / 2, node.y + node.height / 2);
  drawScaledImage(canvas, image, containScale);
}

function drawPathNode(job, canvas, node, paint) {
  'worklet';
  const path = trackResource(
    job,
    job.Skia.Path.MakeFromSVGString(node.d),
    'Path.MakeFromSVGString',
  );
  if (node.transform) {
    canvas.translate(node.transform.x, node.transform.y);
    canvas.scale(node.transform.scale, node.transform.scale);
  }
  if (node.fill) {
    paint.setStyle(PAINT_STYLE_FILL);
    paint.setColor(job.Skia.Color(node.fill));
    canvas.drawPath(path, paint);
  }
  // Skia draws a width of 0 as a hairline, where SVG draws nothing.
  if (node.stroke && node.strokeWidth > 0) {
    paint.setStyle(PAINT_STYLE_STROKE);
    paint.setColor(job.Skia.Color(node.stroke));
    paint.setStrokeWidth(node.strokeWidth);
    canvas.drawPath(path, paint);
  }
}

function drawBoard(job, canvas, board, {widthPx, heightPx}) {
  'worklet';
  const {displayList, placement, imageBytesByUri} = board;
  const paint = trackResource(job, job.Skia.Paint(), 'Paint');
  paint.setAntiAlias(true);
  paint.setStrokeCap(STROKE_CAP_ROUND);
  paint.setStrokeJoin(STROKE_JOIN_ROUND);

  const scale = (placement.width * widthPx) / displayList.width;
  canvas.translate(placement.x * widthPx, placement.y * heightPx);
  canvas.scale(scale, scale);
  for (const node of displayList.nodes) {
    canvas.save();
    if (node.type === 'image') {
      drawImageNode(canvas, node, decodeImage(job, imageBytesByUri[node.uri]));
    } else {
      drawPathNode(job, canvas, node, paint);
    }
    canvas.restore();
  }
}

function createSurface(job, {widthPx, heightPx}) {
  'worklet';
  const surface = job.Skia.Surface.Make(widthPx, heightPx);
  return trackResource(job, surface, 'Surface.Make');
}

function encodeJpeg(job, surface) {
  'worklet';
  const snapshot = surface.makeImageSnapshot();
  trackResource(job, snapshot, 'makeImageSnapshot');
  const bytes = snapshot.encodeToBytes(IMAGE_FORMAT_JPEG, JPEG_QUALITY);
  if (!bytes) {
    throw new Error('Skia encodeToBytes returned null');
  }
  return {bytes, widthPx: snapshot.width(), heightPx: snapshot.height()};
}

function disposeResources(job) {
  'worklet';
  for (const resource of job.resources.reverse()) {
    resource.dispose();
  }
}

/**
 * Decodes the capture, fits it into `frameSize`, draws the board at output
 * resolution and encodes one JPEG. `board` is null or
 * `{displayList, placement, imageBytesByUri}`, with `placement` as
 * `{x, y, width}` in fractions of the frame. Returns `{bytes, widthPx, heightPx}`.
 */
export function compositePhoto(Skia, request) {
  'worklet';
  const {captureBytes, quarterTurns, frameSize, board} = request;
  const job = {Skia, resources: []};
  try {
    const source = decodeImage(job, captureBytes);
    const sourceSize = {widthPx: source.width(), heightPx: source.height()};
    const geometry = planPhotoGeometry({sourceSize, frameSize, quarterTurns});
    const surface = createSurface(job, geometry);
    const canvas = surface.getCanvas();
    drawScene(canvas, source, geometry);
    if (board) {
      drawBoard(job, canvas, board, geometry);
    }
    return encodeJpeg(job, surface);
  } finally {
    disposeResources(job);
  }
}

/**
 * Draws a display list on white as a JPEG. Only image nodes need
 * `imageBytesByUri`. Returns `{bytes, widthPx, heightPx}`.
 */
export function renderDisplayList(Skia, request) {
  'worklet';
  const {displayList, imageBytesByUri, widthPx} = request;
  const aspectRatio = displayList.width / displayList.height;
  const size = {widthPx, heightPx: Math.round(widthPx / aspectRatio)};
  const placement = {x: 0, y: 0, width: 1};
  const job = {Skia, resources: []};
  try {
    const surface = createSurface(job, size);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('#FFFFFF'));
    drawBoard(job, canvas, {displayList, placement, imageBytesByUri}, size);
    return encodeJpeg(job, surface);
  } finally {
    disposeResources(job);
  }
}
