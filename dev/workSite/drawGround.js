const NEAR_Z = 1.5;
const FAR_Z = 400;
const ROAD = {left: -2.6, right: 2};
const ROD = {z: 5.2, depth: 0.16, segmentCount: 23};
const SPECK_COUNT = 26_000;

// Bands run along the road. A speck is a stone or a blade of grass, sized in metres.
const BANDS = [
  {
    left: -400,
    right: -3.7,
    colors: ['#86A05C', '#5B7C3A'],
    speck: {
      width: 0.012,
      height: 0.09,
      colors: ['#9DB868', '#4C6E30', '#7A9A48'],
    },
  },
  {
    left: -3.7,
    right: ROAD.left,
    colors: ['#AD9472', '#8C7050'],
    speck: {width: 0.03, height: 0.015, colors: ['#6F573C', '#B79E7B']},
  },
  {
    ...ROAD,
    colors: ['#A9A9A6', '#838485'],
    speck: {
      width: 0.03,
      height: 0.017,
      colors: ['#626467', '#B9BAB8', '#74767A', '#A3A29D', '#CBCAC4'],
    },
  },
  {left: ROAD.right, right: 2.1, colors: ['#E2E0D8', '#D0CEC5']},
  {left: 2.1, right: 2.24, colors: ['#6B6C69', '#494A48']},
  {left: 2.24, right: 2.46, colors: ['#A6A59E', '#8E8D86']},
  {left: 2.46, right: 2.56, colors: ['#E2E0D8', '#D0CEC5']},
  {
    left: 2.56,
    right: 400,
    colors: ['#B49B78', '#8F7250'],
    speck: {
      width: 0.04,
      height: 0.018,
      colors: ['#7A6043', '#BBA27E', '#86694A'],
    },
  },
];

function fillGroundRectangle(scene, {left, right, near, far}, fill) {
  scene.fillWorldPolygon(
    [
      [left, near],
      [right, near],
      [right, far],
      [left, far],
    ],
    fill,
  );
}

function drawSpecks(scene) {
  for (let index = 0; index < SPECK_COUNT; index += 1) {
    const point = [
      scene.getRandom(0, scene.width),
      scene.getRandom(scene.horizonY + 16, scene.height),
    ];
    const [x, z] = scene.unprojectPoint(...point);
    const {speck} = BANDS.find(band => x < band.right);
    if (speck) {
      const scale = scene.getScale(z) * scene.getRandom(0.4, 1.2);
      const color = speck.colors[index % speck.colors.length];
      scene.fillRectangle(
        point,
        speck.width * scale,
        -speck.height * scale,
        color,
      );
    }
  }
}

function drawGutterJoints(scene) {
  for (let z = 2; z < 30; z += 2) {
    fillGroundRectangle(
      scene,
      {left: ROAD.right, right: 2.56, near: z, far: z + 0.03},
      '#00000055',
    );
  }
}

/** The red and white tape that shows the measured width. */
function drawRibbonRod(scene) {
  const segmentLength = (ROAD.right - ROAD.left) / ROD.segmentCount;
  fillGroundRectangle(
    scene,
    {...ROAD, near: ROD.z - 0.04, far: ROD.z},
    '#00000059',
  );
  for (let index = 0; index < ROD.segmentCount; index += 1) {
    const left = ROAD.left + index * segmentLength;
    const segment = {
      left,
      right: left + segmentLength,
      near: ROD.z,
      far: ROD.z + ROD.depth,
    };
    fillGroundRectangle(
      scene,
      segment,
      index % 2 === 0 ? '#DC2F28' : '#FFFFFF',
    );
  }
}

export function drawGround(scene) {
  for (const {left, right, colors} of BANDS) {
    const gradient = scene.createGradient(scene.horizonY, scene.height, colors);
    fillGroundRectangle(
      scene,
      {left, right, near: NEAR_Z, far: FAR_Z},
      gradient,
    );
  }
  drawSpecks(scene);
  drawGutterJoints(scene);
  drawRibbonRod(scene);
}
