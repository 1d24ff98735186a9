const PIXELS_PER_MEGAPIXEL = 1_000_000;

/** Recording sizes, all 4:3. Electronic submission accepts only mode 'cals'. */
export const RESOLUTIONS = [
  {mode: 'cals', nominalMegapixels: 1, longSidePx: 1280, shortSidePx: 960},
  {mode: 'cals', nominalMegapixels: 2, longSidePx: 1600, shortSidePx: 1200},
  {mode: 'cals', nominalMegapixels: 3, longSidePx: 2048, shortSidePx: 1536},
  {mode: 'standard', nominalMegapixels: 5, longSidePx: 2592, shortSidePx: 1944},
  {mode: 'standard', nominalMegapixels: 8, longSidePx: 3264, shortSidePx: 2448},
].map(size => ({id: `${size.mode}-${size.nominalMegapixels}`, ...size}));

export function getResolution(resolutionId) {
  return RESOLUTIONS.find(resolution => resolution.id === resolutionId);
}

/** Returns the pixel size of `resolution` in a 'landscape' or 'portrait' frame. */
export function getFrameSize({longSidePx, shortSidePx}, orientation) {
  return orientation === 'landscape'
    ? {widthPx: longSidePx, heightPx: shortSidePx}
    : {widthPx: shortSidePx, heightPx: longSidePx};
}

/** Returns the pixel count in millions, rounded to one decimal. */
export function calculateMegapixels({widthPx, heightPx}) {
  return Number(((widthPx * heightPx) / PIXELS_PER_MEGAPIXEL).toFixed(1));
}
