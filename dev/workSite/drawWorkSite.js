import {createScene, LONG_SIDE} from './createScene.js';
import {drawBackground, drawTreeLine} from './drawBackground.js';
import {drawGround} from './drawGround.js';
import {CONE, EXCAVATOR, ROAD_ROLLER, STAKE, UTILITY_POLE} from './sprites.js';

const JPEG_QUALITY = 0.9;

// Listed from far to near, so that nearer objects cover farther ones.
const OBJECTS = [
  ...[70, 44, 26].map(z => ({sprite: UTILITY_POLE, position: [-11, z]})),
  {sprite: EXCAVATOR, position: [12.5, 30]},
  {sprite: ROAD_ROLLER, position: [0.2, 24]},
  ...[17, 11, 6.6].map(z => ({sprite: STAKE, position: [3, z]})),
  ...[22, 16, 12, 9, 6.8].map(z => ({sprite: CONE, position: [-3.1, z]})),
];

/** Draws a road under construction on a new canvas. `cameraX` moves the viewpoint sideways, in metres. */
export function drawWorkSite({
  widthPx,
  heightPx,
  cameraX = -0.6,
  zoomRatio = 1,
}) {
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  const scale = Math.max(widthPx, heightPx) / LONG_SIDE;
  context.translate(
    (widthPx * (1 - zoomRatio)) / 2,
    (heightPx * (1 - zoomRatio)) / 2,
  );
  context.scale(scale * zoomRatio, scale * zoomRatio);
  const scene = createScene(context, {
    width: widthPx / scale,
    height: heightPx / scale,
    cameraX,
  });
  scene.fillRectangle([0, 0], scene.width, scene.height, '#4A7648');
  drawBackground(scene);
  drawGround(scene);
  drawTreeLine(scene);
  OBJECTS.forEach(({sprite, position}) => scene.drawSprite(position, sprite));
  return canvas;
}

export async function encodeCanvas(canvas) {
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return new Uint8Array(await blob.arrayBuffer());
}
