import {
  buildRectangle,
  drawCenterLine,
  drawGround,
  drawHeight,
  drawLevelMark,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWidth,
} from '../../drawing/index.js';

export function drawApproachSlab() {
  const abutment = [
    [14, 44],
    [38, 44],
    [38, 76],
    [54, 76],
    [54, 88],
    [38, 102],
    [38, 132],
    [2, 132],
    [2, 92],
    [14, 92],
  ];
  const slab = buildRectangle(41, 54, 168, 73);
  return [
    drawThinSection(abutment, 'existing'),
    drawSection(slab, 'concrete'),
    drawSolid(buildRectangle(43, 73, 53, 76)),
    drawThinSection(buildRectangle(56, 73, 168, 88), 'gravel'),
    drawGround([56, 88], [174, 88]),
    drawLevelMark([130, 54]),
    drawWidth('L', slab, 34),
    drawHeight('t', slab, 179),
  ];
}

/** Draws the slab's seat on the abutment, with the shoe or the bolt measured. */
export function drawApproachSlabSeat({measuredPart}) {
  const isShoeMeasured = measuredPart === 'shoe';
  const abutment = [
    [14, 16],
    [48, 16],
    [48, 78],
    [134, 78],
    [134, 112],
    [92, 140],
    [14, 140],
  ];
  const slab = buildRectangle(54, 24, 182, 64);
  const shoe = buildRectangle(68, 64, 122, 78);
  const bolt = buildRectangle(97, 38, 102, 112);
  const shoeMarks = [
    drawSection(shoe, 'steel'),
    drawWidth('L', shoe, 92),
    drawHeight('t', shoe, 146, {labelRatio: 0.7}),
  ];
  const boltMarks = [
    drawThinOutline(shoe),
    drawSolid(bolt),
    drawOutline(buildRectangle(93, 33, 106, 64)),
    drawCenterLine([85, 18], [85, 126]),
    drawWidth('d', buildRectangle(85, 18, 99.5, 38), 13),
    drawHeight('ℓ', bolt, 152, {labelRatio: 0.7}),
  ];
  return [
    drawThinSection(abutment, 'concrete'),
    drawThinSection(slab, 'concrete'),
    isShoeMeasured ? shoeMarks : boltMarks,
  ];
}
