import {buildItem} from '../../../../../test/helpers/builders.js';
import {createCell, findNextCell} from './cells.js';

function buildPoints(...designValues) {
  return buildItem({points: designValues.map(designValue => ({designValue}))})
    .points;
}

describe('the cell after a design value', () => {
  test('is the next design value when an existing one was edited', () => {
    const points = buildPoints('200', '7000');

    expect(findNextCell(points, createCell(points[0], 'designValue'))).toEqual(
      createCell(points[1], 'designValue'),
    );
  });

  test('skips existing design values when a missing one was filled in', () => {
    const points = buildPoints(null, '200', null);

    expect(findNextCell(points, createCell(points[0], 'designValue'))).toEqual(
      createCell(points[2], 'designValue'),
    );
  });

  test('is the first actual value when no other design value is missing', () => {
    const points = buildPoints(null, '200');

    expect(findNextCell(points, createCell(points[0], 'designValue'))).toEqual(
      createCell(points[0], 'actualValue'),
    );
  });
});
