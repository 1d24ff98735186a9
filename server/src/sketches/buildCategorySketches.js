import {composeDrawing} from './drawing/composeDrawing.js';
import {resolveMeasuredItem} from './measuredItems.js';

export function buildCategorySketches(category) {
  return category.rows.map(row => ({
    id: row.id,
    categoryId: category.id,
    category: category.name,
    title: {en: row.en, ja: row.ja},
    measuredItems: row.items.map(reference =>
      resolveMeasuredItem(reference, category.items),
    ),
    drawing: composeDrawing(row.draw(row.parameters ?? {})),
  }));
}
