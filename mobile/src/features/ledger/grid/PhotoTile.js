import {formatDifference} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../../components/Badge.js';
import {Icon} from '../../../components/Icon.js';
import {JUDGEMENT_TONES} from '../../../components/JudgementBadge.js';
import {PhotoThumbnail} from '../../../components/PhotoThumbnail.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';
import {PHOTO_WARNINGS} from '../photoWarnings.js';
import {TILE_CAPTION_HEIGHT} from './useLedgerGrid.js';

function SelectionMark({isSelected}) {
  const styles = useStyles();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.selectionFrame,
        isSelected && styles.selectedFrame,
      ]}>
      <View style={styles.opaqueBacking}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size="large"
          color={isSelected ? 'accent' : 'textSecondary'}
          style={styles.markIcon}
        />
      </View>
    </View>
  );
}

export function PhotoTile({entry, width, selection, onOpen, onLoadError}) {
  const {t} = useTranslation('ledger');
  const styles = useStyles();
  const {item, point, photo, row, difference, judgement, warning} = entry;
  const title = point?.label ?? t('overview');
  const differenceText = formatDifference(row, difference);
  const isSelected = selection.isSelected(entry);
  const toggleEntry = () => selection.toggleEntries([entry]);

  const labelParts = [
    item.name,
    title,
    differenceText,
    judgement !== 'pending' && t(`measurements:judgement.${judgement}`),
    warning && t(`warnings.${warning}`),
    photo.isRepresentative && t('representative.title'),
  ];
  const modeProps = selection.isActive
    ? {role: 'checkbox', 'aria-checked': isSelected, onPress: toggleEntry}
    : {onPress: () => onOpen(photo)};

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      style={{width}}
      onLongPress={toggleEntry}
      {...modeProps}>
      <PhotoThumbnail
        photo={photo}
        width={width}
        onLoadError={() => onLoadError(photo)}>
        <View style={styles.marks}>
          {warning && (
            <View style={styles.opaqueBacking}>
              <Badge
                title={t(`warnings.${warning}`)}
                {...PHOTO_WARNINGS[warning]}
              />
            </View>
          )}
          {photo.isRepresentative && (
            <View style={styles.opaqueBacking}>
              <Badge
                tone="info"
                icon="star"
                title={t('representative.badge')}
              />
            </View>
          )}
        </View>
        {selection.isActive && <SelectionMark isSelected={isSelected} />}
      </PhotoThumbnail>
      <View style={styles.caption}>
        <Text isBold numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {difference !== null && (
          <Badge title={differenceText} tone={JUDGEMENT_TONES[judgement]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  marks: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    right: SPACING.xs,
    alignItems: 'flex-start',
    gap: SPACING.xs,
  },
  opaqueBacking: {borderRadius: RADII.pill, backgroundColor: colors.surface},
  selectionFrame: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADII.thumbnail,
    borderWidth: SIZES.activeBorder + SIZES.border,
    borderColor: 'transparent',
  },
  selectedFrame: {borderColor: colors.accent},
  markIcon: {margin: SIZES.activeBorder},
  caption: {
    height: TILE_CAPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: {flex: 1},
}));
