import {
  BLACKBOARD_TEMPLATES,
  hasTable,
  listStationTemplates,
} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ChipGroup} from '../../../components/ChipGroup.js';
import {ListCard} from '../../../components/ListCard.js';
import {NameSheet} from '../../../components/NameSheet.js';
import {Notice} from '../../../components/Notice.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {StateView} from '../../../components/StateView.js';
import {StationItemsNotice} from '../../../components/StationItemsNotice.js';
import {useTileGrid} from '../../../hooks/useTileGrid.js';
import {selectCustomBlackboards} from '../../../store/customBlackboards/customBlackboardsSlice.js';
import {selectIsLicenseActive} from '../../../store/license/licenseSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {CustomBlackboardCard} from '../custom/CustomBlackboardCard.js';
import {useCustomBlackboardMenu} from '../custom/useCustomBlackboardMenu.js';
import {SketchRow} from '../SketchRow.js';
import {
  ITEM_FILTERS,
  listPickerRows,
  STATION_FILTERS,
} from './listPickerRows.js';
import {TemplateTile} from './TemplateTile.js';

/** Lists the templates that suit the target of `preview`, each drawn with its values. */
export function TemplatePicker({preview, choice}) {
  const {t} = useTranslation('blackboards');
  const customTemplates = useSelector(selectCustomBlackboards);
  const isLicenseActive = useSelector(selectIsLicenseActive);
  const {columnCount, tileWidth} = useTileGrid();
  const {nameSheetProps, openMenu} = useCustomBlackboardMenu(preview.target);
  const [filter, setFilter] = useState('all');
  // Fixed at mount, so that a tap does not reorder the tiles.
  const [firstTemplateId] = useState(choice.template.id);

  const isSuitable = template => !preview.isStation || hasTable(template);
  const builtInTemplates = preview.isStation
    ? listStationTemplates(preview.stationRowCount)
    : BLACKBOARD_TEMPLATES;
  const filters = preview.isStation ? STATION_FILTERS : ITEM_FILTERS;
  const rows = listPickerRows({
    filter,
    builtInTemplates,
    customTemplates:
      filter === 'custom'
        ? customTemplates
        : customTemplates.filter(isSuitable),
    firstTemplateId,
    columnCount,
  });

  function getDisabledReason(template) {
    if (template.source === 'custom' && !isLicenseActive) {
      return t('picker.locked');
    }
    return isSuitable(template) ? null : t('picker.noTable');
  }

  function renderTile(template) {
    const hasMenu = template.source === 'custom' && isLicenseActive;
    return (
      <TemplateTile
        key={template.id}
        template={template}
        edits={choice.getEdits(template.id)}
        width={tileWidth}
        isSelected={template.id === choice.template.id}
        disabledReason={getDisabledReason(template)}
        buildContext={preview.buildContext}
        onSelect={() => choice.selectTemplate(template.id)}
        onOpenMenu={hasMenu ? () => openMenu(template) : null}
      />
    );
  }

  function renderRow({item: row}) {
    switch (row.type) {
      case 'heading':
        return (
          <SectionLabel
            title={t(`picker.categories.${row.category}`)}
            style={styles.heading}
          />
        );
      case 'custom':
        return (
          <CustomBlackboardCard
            target={preview.target}
            selectedTemplate={choice.template}
            style={styles.row}
          />
        );
      case 'sketch':
        return (
          <ListCard style={styles.row}>
            <SketchRow item={preview.sketchItem} />
          </ListCard>
        );
      default:
        return (
          <View style={[styles.row, styles.tiles]}>
            {row.templates.map(renderTile)}
          </View>
        );
    }
  }

  return (
    <>
      <ChipGroup
        isScrollable
        label={t('picker.filter')}
        options={filters.map(value => ({
          value,
          title: t(`picker.filters.${value}`, {total: builtInTemplates.length}),
        }))}
        value={filter}
        style={styles.filters}
        onChange={setFilter}
      />
      <FlatList
        // A new list starts at its top.
        key={filter}
        data={rows}
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {choice.isCustomTemplateLocked && (
              <Notice
                tone="warning"
                message={t('lockedNotice')}
                style={styles.row}
              />
            )}
            {filter === 'table' && (
              <Notice message={t('picker.tableHint')} style={styles.row} />
            )}
            {preview.isStation && (
              <StationItemsNotice
                workTypeId={preview.workType.id}
                template={choice.template}
                shownCount={preview.stationRowCount}
                itemCount={preview.items.length}
                style={styles.row}
              />
            )}
          </>
        }
        ListFooterComponent={
          filter === 'custom' &&
          customTemplates.length === 0 && (
            <StateView
              icon="easel-outline"
              title={t('custom.empty.title')}
              message={t('custom.empty.message')}
            />
          )
        }
        renderItem={renderRow}
      />
      {nameSheetProps && <NameSheet {...nameSheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
  content: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
  row: {marginBottom: SPACING.md},
  heading: {marginTop: -SPACING.xs},
  tiles: {flexDirection: 'row', gap: SPACING.md},
});
