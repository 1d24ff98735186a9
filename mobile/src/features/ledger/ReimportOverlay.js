import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button.js';
import {ListRow} from '../../components/ListRow.js';
import {Notice} from '../../components/Notice.js';
import {PhotoThumbnail} from '../../components/PhotoThumbnail.js';
import {ProgressDialog} from '../../components/ProgressDialog.js';
import {Sheet} from '../../components/Sheet.js';
import {SPACING} from '../../theme/index.js';

const OUTCOME_TONES = {
  unaltered: 'success',
  repaired: 'success',
  altered: 'warning',
  unmatchedUnaltered: 'info',
  unmatchedAltered: 'warning',
  unknown: 'info',
  unreadable: 'danger',
  tooLarge: 'danger',
};

function ReimportResult({result, onOpenPhoto}) {
  const {t} = useTranslation('ledger');
  const {file, outcome, photo} = result;
  return (
    <View>
      {photo ? (
        <ListRow
          isBold
          hasChevron
          leading={<PhotoThumbnail photo={photo} />}
          title={photo.blackboardSnapshot.pointLabel ?? t('overview')}
          subtitle={file.name}
          onPress={() => onOpenPhoto(result)}
        />
      ) : (
        <ListRow icon="document-outline" title={file.name} />
      )}
      <Notice
        tone={OUTCOME_TONES[outcome]}
        title={t(`reimport.outcomes.${outcome}.title`)}
        message={t(`reimport.outcomes.${outcome}.message`)}
      />
    </View>
  );
}

/** The progress and then the results of `reimport`. `onOpenPhoto` gets `{projectId, photoId}`. */
export function ReimportOverlay({reimport, onOpenPhoto}) {
  const {t} = useTranslation('ledger');
  const {task, results, clearResults} = reimport;

  function openPhoto({projectId, photo}) {
    clearResults();
    onOpenPhoto({projectId, photoId: photo.id});
  }

  if (task.progress) {
    return (
      <ProgressDialog
        title={t('check.progress')}
        progress={task.progress}
        onCancel={task.cancel}
      />
    );
  }
  if (results.length === 0) {
    return null;
  }
  return (
    <Sheet
      title={t('reimport.resultTitle')}
      isScrollable={false}
      footer={<Button title={t('done')} onPress={clearResults} />}
      onClose={clearResults}>
      <FlatList
        data={results}
        keyExtractor={result => result.file.uri}
        contentContainerStyle={styles.results}
        renderItem={({item: result}) => (
          <ReimportResult result={result} onOpenPhoto={openPhoto} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
});
