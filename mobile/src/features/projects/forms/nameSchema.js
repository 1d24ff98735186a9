import {createRequiredTextSchema} from '../../../components/textSchemas.js';

// Letter case is kept, since w and W are different symbols.
const normalizeName = name => name.normalize('NFKC');

/** A required name that none of `otherRecords` has: boards, reports and CSV tell records apart by name. */
export function createUniqueNameSchema(t, otherRecords) {
  const usedNames = new Set(otherRecords.map(({name}) => normalizeName(name)));
  return createRequiredTextSchema(t).refine(
    name => !usedNames.has(normalizeName(name)),
    t('nameInUse'),
  );
}
