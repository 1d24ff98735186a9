// Measured items of structures that occur in several categories.

export const PIT_ITEMS = [
  'elevation',
  'wallThickness:t1',
  'baseSlabThickness:t2',
  'innerWidth:w1',
  'outerWidth',
  'innerHeight:h1',
  'height:h2',
];

export const CAST_CHANNEL_ITEMS = [
  'elevation',
  'wallThickness:t1',
  'baseSlabThickness:t2',
  'innerWidth',
  'height:h1',
  'innerHeight:h2',
  'totalLength',
];

export const BACKFILLED_FACING_ITEMS = [
  'elevation',
  'slopeLength',
  'thickness:t1',
  'backfillThickness',
  'totalLength',
];
