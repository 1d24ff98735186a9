import {zodResolver} from '@hookform/resolvers/zod';
import {DEFAULT_LABEL_PREFIX, generateLabels} from '@sokuten/core';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {Card} from '../../../components/Card.js';
import {ChoiceRow} from '../../../components/ChoiceRow.js';
import {Field} from '../../../components/Field.js';
import {FormTextField} from '../../../components/FormTextField.js';
import {Header} from '../../../components/Header.js';
import {ListCard} from '../../../components/ListCard.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {Text} from '../../../components/Text.js';
import {
  selectItems,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {createSeriesSchema} from './seriesSchema.js';
import {usePointMerge} from './usePointMerge.js';

const DEFAULT_SERIES = {
  prefix: DEFAULT_LABEL_PREFIX,
  firstNumber: '0',
  lastNumber: '20',
  step: '1',
  offset: '',
};
const LEADING_LABEL_COUNT = 3;

function abbreviateLabels(labels) {
  if (labels.length <= LEADING_LABEL_COUNT + 1) {
    return labels.join(', ');
  }
  return `${labels.slice(0, LEADING_LABEL_COUNT).join(', ')} … ${labels.at(-1)}`;
}

/** Adds a series of stations to the route's item, or without `itemId` to all items of the work type. */
export function GeneratePointsScreen({route}) {
  const {workTypeId, itemId} = route.params;
  const {t} = useTranslation('measurements');
  const workType = useSelector(state => selectWorkType(state, workTypeId));
  const items = useSelector(state => selectItems(state, workTypeId));
  const [selectedIds, setSelectedIds] = useState(
    itemId ? [itemId] : items.map(item => item.id),
  );
  const schema = createSeriesSchema(t);
  const {control, handleSubmit} = useForm({
    mode: 'onTouched',
    defaultValues: DEFAULT_SERIES,
    resolver: zodResolver(schema),
  });

  const {data: series} = schema.safeParse(useWatch({control}));
  const labels = series ? generateLabels(series) : [];
  const rows = labels.map(label => ({label, designValue: null}));
  const {addedCount, limitError, applyMerges} = usePointMerge(
    items
      .filter(item => selectedIds.includes(item.id))
      .map(item => ({item, rows})),
  );
  const hasNothingToAdd = labels.length > 0 && addedCount === 0;

  function toggleItem({id}) {
    setSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter(selectedId => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  const getFieldProps = name => ({
    control,
    name,
    label: t(`generate.${name}`),
    selectTextOnFocus: true,
    style: styles.field,
  });

  return (
    <Screen
      isScrollable
      header={<Header title={t('add.generate')} subtitle={workType.name} />}
      footer={
        <Button
          icon="add"
          title={t('generate.submit', {count: addedCount})}
          isDisabled={hasNothingToAdd || limitError !== null}
          onPress={handleSubmit(() =>
            applyMerges(t('add.added', {count: addedCount})),
          )}
        />
      }>
      <View style={styles.row}>
        <FormTextField inputMode="numeric" {...getFieldProps('firstNumber')} />
        <FormTextField inputMode="numeric" {...getFieldProps('lastNumber')} />
        <FormTextField inputMode="numeric" {...getFieldProps('step')} />
      </View>
      <View style={styles.row}>
        <FormTextField autoCorrect={false} {...getFieldProps('prefix')} />
        <FormTextField
          inputMode="decimal"
          placeholder={t('generate.offsetPlaceholder')}
          {...getFieldProps('offset')}
        />
      </View>
      {labels.length > 0 && (
        <Card isSelected>
          <Text isBold size="caption" color="textMuted">
            {t('pointCount', {count: labels.length})}
          </Text>
          <Text isBold>{abbreviateLabels(labels)}</Text>
        </Card>
      )}
      {limitError !== null && <Notice tone="danger" message={limitError} />}
      {hasNothingToAdd && selectedIds.length > 0 && (
        <Notice message={t('generate.nothingNew')} />
      )}
      <Field
        label={t('generate.items')}
        error={selectedIds.length === 0 && t('generate.noItems')}>
        <ListCard>
          {items.map(item => (
            <ChoiceRow
              key={item.id}
              title={item.name}
              value={t('pointCount', {count: item.points.length})}
              isChecked={selectedIds.includes(item.id)}
              onPress={() => toggleItem(item)}
            />
          ))}
        </ListCard>
      </Field>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  field: {flex: 1},
});
