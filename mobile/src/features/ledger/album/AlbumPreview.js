import {PHOTOS_PER_ALBUM_PAGE} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card.js';
import {PhotoThumbnail} from '../../../components/PhotoThumbnail.js';
import {Text} from '../../../components/Text.js';
import {PHOTOS_PER_ALBUM_FILE} from '../../../store/photos/writeAlbumFiles.js';
import {scaleSize, SIZES, SPACING, THEMES} from '../../../theme/index.js';

const PAPER_COLORS = THEMES.daylight.colors;
const A4_ASPECT_RATIO = 210 / 297;
const PAGE_WIDTH = scaleSize(112);
const PHOTO_WIDTH = scaleSize(58);
const CAPTION_LINE_WIDTHS = ['100%', '70%', '90%', '55%'];

function PageThumbnail({entries}) {
  return (
    <View aria-hidden style={styles.page}>
      {entries.map(({item, photo}) => (
        <View key={`${item.id}/${photo.id}`} style={styles.entry}>
          <PhotoThumbnail
            photo={photo}
            width={PHOTO_WIDTH}
            style={styles.photo}
          />
          <View style={styles.caption}>
            {CAPTION_LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.captionLine, {width}]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

/** A thumbnail of the first photo page of an album's `entries`, beside the PDF's format and limits. */
export function AlbumPreview({entries}) {
  const {t} = useTranslation('ledger');
  return (
    <Card style={styles.card}>
      <PageThumbnail entries={entries.slice(0, PHOTOS_PER_ALBUM_PAGE)} />
      <View style={styles.texts}>
        <Text isBold>{t('album.layout')}</Text>
        <Text size="small" color="textMuted">
          {t('album.limits', {photoCount: PHOTOS_PER_ALBUM_FILE})}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  texts: {flex: 1, gap: SPACING.xs},
  page: {
    width: PAGE_WIDTH,
    aspectRatio: A4_ASPECT_RATIO,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderWidth: SIZES.border,
    borderColor: PAPER_COLORS.border,
    backgroundColor: PAPER_COLORS.surface,
  },
  entry: {flexDirection: 'row', gap: SPACING.xs},
  photo: {borderRadius: 0},
  caption: {flex: 1, justifyContent: 'space-evenly'},
  captionLine: {
    height: SIZES.activeBorder,
    backgroundColor: PAPER_COLORS.border,
  },
});
