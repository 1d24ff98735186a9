import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {CardSegment} from '../../../components/CardSegment.js';
import {ChoiceRow} from '../../../components/ChoiceRow.js';
import {PhotoThumbnail} from '../../../components/PhotoThumbnail.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {countAlbumFiles} from '../../../store/photos/writeAlbumFiles.js';
import {SPACING} from '../../../theme/index.js';
import {AlbumPreview} from './AlbumPreview.js';

/** Lists `albums` for a choice, under a preview of the one for `workTypeId`. */
export function AlbumList({albums, workTypeId, onSelect}) {
  const {t} = useTranslation('ledger');
  const selectedAlbum = albums.find(({workType}) => workType.id === workTypeId);

  function renderAlbum({item: {workType, entries}, index}) {
    const counts = [
      t('photoCount', {count: entries.length}),
      t('album.fileCount', {count: countAlbumFiles(entries.length)}),
    ];
    return (
      <CardSegment isFirst={index === 0} isLast={index === albums.length - 1}>
        <ChoiceRow
          isBold
          role="radio"
          title={workType.name}
          subtitle={counts.join(' · ')}
          trailing={<PhotoThumbnail photo={entries[0].photo} />}
          isChecked={workType.id === workTypeId}
          onPress={() => onSelect(workType.id)}
        />
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={albums}
      keyExtractor={album => album.workType.id}
      renderItem={renderAlbum}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          <AlbumPreview entries={selectedAlbum.entries} />
          <SectionLabel title={t('album.workType')} style={styles.label} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {padding: SPACING.lg, paddingTop: SPACING.xs},
  label: {marginTop: SPACING.sm},
});
