// Drawing units are 1/1000 of the picture's long side. World coordinates are
// metres: x to the right and z away from the camera, on the ground plane.

export const LONG_SIDE = 1000;

const FOCAL_LENGTH = 700;
const CAMERA_HEIGHT = 2;
const HORIZON_RATIO = 0.36;

/** The Park–Miller generator, with a fixed seed so that the drawing is deterministic. */
function createRandom() {
  const modulus = 2_147_483_647;
  const multiplier = 48_271;
  let state = 20_270_108;
  return function getRandom(min, max) {
    state = (state * multiplier) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

/** Wraps a 2D canvas context in a perspective camera at `cameraX`. */
export function createScene(context, {width, height, cameraX}) {
  const horizonY = height * HORIZON_RATIO;

  function getScale(z) {
    return FOCAL_LENGTH / z;
  }

  function projectPoint([x, z]) {
    return [
      width / 2 + (x - cameraX) * getScale(z),
      horizonY + CAMERA_HEIGHT * getScale(z),
    ];
  }

  /** Returns the ground position `[x, z]` that appears at a point below the horizon. */
  function unprojectPoint(screenX, screenY) {
    const z = (FOCAL_LENGTH * CAMERA_HEIGHT) / (screenY - horizonY);
    return [cameraX + (screenX - width / 2) / getScale(z), z];
  }

  function fillPath(d, fill) {
    context.fillStyle = fill;
    context.fill(new Path2D(d));
  }

  function fillPolygon(points, fill) {
    fillPath(`M${points.join('L')}Z`, fill);
  }

  function fillEllipse([x, y], radiusX, radiusY, fill) {
    context.fillStyle = fill;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
  }

  function fillRectangle([x, y], rectangleWidth, rectangleHeight, fill) {
    context.fillStyle = fill;
    context.fillRect(x, y, rectangleWidth, rectangleHeight);
  }

  function createGradient(top, bottom, colors) {
    const gradient = context.createLinearGradient(0, top, 0, bottom);
    colors.forEach((color, index) => {
      gradient.addColorStop(index / (colors.length - 1), color);
    });
    return gradient;
  }

  /** Draws `layers`, a list of `[pathData, fill]` in centimetres, on the ground at `[x, z]`. */
  function drawSprite([x, z], layers) {
    const centimeterScale = getScale(z) / 100;
    context.save();
    context.translate(...projectPoint([x, z]));
    context.scale(centimeterScale, centimeterScale);
    layers.forEach(([d, fill]) => fillPath(d, fill));
    context.restore();
  }

  return {
    width,
    height,
    horizonY,
    getRandom: createRandom(),
    getScale,
    unprojectPoint,
    fillPolygon,
    fillEllipse,
    fillRectangle,
    createGradient,
    drawSprite,
    fillWorldPolygon: (points, fill) =>
      fillPolygon(points.map(projectPoint), fill),
  };
}
