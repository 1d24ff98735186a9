import {
  convertFromDifferenceUnit,
  convertToDifferenceUnit,
  formatUnit,
  listDifferenceUnits,
  UNITS,
} from '@sokuten/core';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DecimalField} from '../../../components/DecimalField.js';
import {SPACING} from '../../../theme/index.js';
import {
  BOUND_NAMES_BY_KIND,
  getInitialDifferenceUnit,
} from './itemFormValues.js';
import {SegmentedField} from './SegmentedField.js';
import {StandardSummary} from './StandardSummary.js';

const BOUND_NAMES = ['tolerance', 'minimum', 'maximum'];

const createUnitOption = unit => ({value: unit, title: formatUnit(unit)});

/** The item form's unit and standard. */
export function StandardFields({form, isUnitLocked, hasPhotos}) {
  const {t} = useTranslation('projects');
  const values = useWatch({control: form.control});
  const {errors, isSubmitted} = useFormState({control: form.control});
  const {unit, differenceUnit, standardKind} = values;
  const differenceUnits = listDifferenceUnits(unit);
  const hasStandard = standardKind !== 'none';

  function changeValues(changes) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, {shouldDirty: true});
    }
    if (isSubmitted) {
      form.trigger();
    }
  }

  function changeUnit(nextUnit) {
    if (nextUnit !== unit) {
      changeValues({
        unit: nextUnit,
        differenceUnit: getInitialDifferenceUnit(nextUnit),
      });
    }
  }

  /** Bounds that already have a unit keep their magnitude: 40 mm becomes 0.040 m. */
  function changeDifferenceUnit(nextDifferenceUnit) {
    const changes = {differenceUnit: nextDifferenceUnit};
    if (differenceUnit !== null) {
      for (const name of BOUND_NAMES) {
        changes[name] = convertToDifferenceUnit(
          {unit, differenceUnit: nextDifferenceUnit},
          convertFromDifferenceUnit({unit, differenceUnit}, values[name]),
        );
      }
    }
    changeValues(changes);
  }

  function changeBound(name, value) {
    const isUnsigned = name === 'tolerance' && value !== null;
    changeValues({[name]: isUnsigned ? value.replace('-', '') : value});
  }

  return (
    <>
      <SegmentedField
        label={t('itemForm.unit')}
        hint={isUnitLocked ? t('itemForm.unitLocked') : null}
        options={UNITS.map(createUnitOption)}
        value={unit}
        isDisabled={isUnitLocked}
        onChange={changeUnit}
      />
      <SegmentedField
        label={t('standard.title')}
        hint={hasPhotos ? t('standard.photoHint') : null}
        options={Object.keys(BOUND_NAMES_BY_KIND).map(kind => ({
          value: kind,
          title: t(`standard.kinds.${kind}`),
        }))}
        value={standardKind}
        onChange={kind => changeValues({standardKind: kind})}
      />
      {hasStandard && differenceUnits.length > 1 && (
        <SegmentedField
          label={t('standard.differenceUnit')}
          error={errors.differenceUnit?.message}
          options={differenceUnits.map(createUnitOption)}
          value={differenceUnit}
          onChange={changeDifferenceUnit}
        />
      )}
      {hasStandard && (
        <View style={styles.bounds}>
          {BOUND_NAMES_BY_KIND[standardKind].map(name => (
            <DecimalField
              key={name}
              label={t(`standard.${name}`)}
              prefix={name === 'tolerance' ? '±' : null}
              unit={differenceUnit}
              value={values[name]}
              error={errors[name]?.message}
              style={styles.bound}
              onChange={value => changeBound(name, value)}
            />
          ))}
        </View>
      )}
      <StandardSummary values={values} />
    </>
  );
}

const styles = StyleSheet.create({
  bounds: {flexDirection: 'row', gap: SPACING.md},
  bound: {flex: 1},
});
