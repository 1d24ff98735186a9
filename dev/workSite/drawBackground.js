const RIDGES = [
  {peakHeight: 150, wavelength: 150, colors: ['#8FA9C2', '#BCD0DF']},
  {peakHeight: 100, wavelength: 105, colors: ['#62869A', '#9DB8C2']},
  {peakHeight: 56, wavelength: 80, colors: ['#4B7564', '#7B9D88']},
];
const TREE_COLORS = ['#3D6842', '#4A7648', '#58834D', '#426E4F'];
const RIDGE_STEP = 5;
const CLOUD_COUNT = 6;
const PUFFS_PER_CLOUD = 36;
const TREE_COUNT = 700;

function drawCloud(scene, centerX, centerY) {
  for (let index = 0; index < PUFFS_PER_CLOUD; index += 1) {
    const center = [
      centerX + scene.getRandom(-70, 70),
      centerY + scene.getRandom(-9, 9),
    ];
    scene.fillEllipse(
      center,
      scene.getRandom(20, 56),
      scene.getRandom(4, 13),
      '#FFFFFF12',
    );
  }
}

function drawSky(scene) {
  const {width, horizonY} = scene;
  const gradient = scene.createGradient(0, horizonY, [
    '#5E9EDC',
    '#A5CBEC',
    '#E3EEF4',
  ]);
  scene.fillRectangle([0, 0], width, horizonY + 1, gradient);
  for (let index = 0; index < CLOUD_COUNT; index += 1) {
    drawCloud(
      scene,
      ((index + 0.5) * width) / CLOUD_COUNT,
      scene.getRandom(0.1, 0.55) * horizonY,
    );
  }
}

/** The ridge line is a sum of three sine waves. */
function drawRidge(scene, {peakHeight, wavelength, colors}) {
  const {width, horizonY} = scene;
  const phase = scene.getRandom(0, 2 * Math.PI);
  const points = [[0, horizonY + 1]];
  for (let x = 0; x <= width; x += RIDGE_STEP) {
    const angle = phase + x / wavelength;
    const ratio =
      0.68 +
      0.22 * Math.sin(angle) +
      0.1 * Math.sin(2.3 * angle) +
      0.03 * Math.sin(6.1 * angle);
    points.push([x, horizonY - peakHeight * ratio + scene.getRandom(-1, 1)]);
  }
  points.push([width, horizonY + 1]);
  scene.fillPolygon(
    points,
    scene.createGradient(horizonY - peakHeight, horizonY, colors),
  );
}

export function drawBackground(scene) {
  drawSky(scene);
  RIDGES.forEach(ridge => drawRidge(scene, ridge));
}

/** Draws trees along the horizon, from the top row down. */
export function drawTreeLine(scene) {
  for (let index = 0; index < TREE_COUNT; index += 1) {
    const center = [
      scene.getRandom(0, scene.width),
      scene.horizonY - 10 + (20 * index) / TREE_COUNT,
    ];
    const color = TREE_COLORS[index % TREE_COLORS.length];
    scene.fillEllipse(
      center,
      scene.getRandom(5, 11),
      scene.getRandom(5, 11),
      color,
    );
  }
}
