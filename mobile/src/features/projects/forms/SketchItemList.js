import {formatUnit} from '@sokuten/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChoiceRow} from '../../../components/ChoiceRow.js';
import {Field} from '../../../components/Field.js';
import {ListCard} from '../../../components/ListCard.js';

/** Chooses which entries of the field `sketchItems` become items. */
export function SketchItemList({control}) {
  const {t} = useTranslation('projects');
  const {field} = useController({control, name: 'sketchItems'});

  function toggleItem(toggledItem) {
    field.onChange(
      field.value.map(item =>
        item === toggledItem ? {...item, isChecked: !item.isChecked} : item,
      ),
    );
  }

  if (field.value.length === 0) {
    return null;
  }
  return (
    <Field label={t('workTypeForm.items')} hint={t('workTypeForm.itemsHint')}>
      <ListCard>
        {field.value.map(item => (
          <ChoiceRow
            key={item.name}
            role="checkbox"
            title={item.name}
            value={formatUnit(item.unit)}
            isChecked={item.isChecked}
            onPress={() => toggleItem(item)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
