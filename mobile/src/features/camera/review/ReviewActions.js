import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {useBackButton} from '../../../hooks/useBackButton.js';
import {SPACING} from '../../../theme/index.js';
import {useDiscardConfirmation} from './useDiscardConfirmation.js';

function getLinkButton({fixes, review}, t) {
  const {errorText, isLocating, isRecovered, isSaving} = review;
  if (isSaving && isLocating) {
    return {
      title: t('review.saveWithoutLocation'),
      onPress: fixes.cancelSearch,
    };
  }
  if (errorText || isRecovered) {
    return {
      title: t('review.postpone'),
      isDisabled: isSaving,
      onPress: review.postponePhoto,
    };
  }
  return {
    title: t('review.saveAndContinue'),
    isDisabled: isSaving,
    onPress: review.saveAndContinue,
  };
}

export function ReviewActions({camera: {fixes, orientation, review}}) {
  const {t} = useTranslation('camera');
  const {draft, errorText, isRecovered, isSaving} = review;
  const isPortrait = orientation === 'portrait';
  const confirmDiscard = useDiscardConfirmation(draft, review.discardPhoto);

  useBackButton(() => !isSaving && confirmDiscard());

  // A recovered photo may be of another point, so the camera stays open for this one.
  const savePhoto = isRecovered ? review.saveAndContinue : review.saveAndFinish;
  const discardButton = isRecovered
    ? {
        variant: 'danger',
        icon: 'trash-outline',
        title: t('review.discard'),
        onPress: confirmDiscard,
      }
    : {
        variant: 'secondary',
        icon: 'camera-outline',
        title: t('review.retake'),
        onPress: review.discardPhoto,
      };

  return (
    <View>
      <View style={[styles.buttons, isPortrait && styles.row]}>
        <Button
          isDisabled={isSaving}
          style={isPortrait && styles.cell}
          {...discardButton}
        />
        <Button
          icon={errorText ? 'refresh' : 'checkmark'}
          title={t(errorText ? 'retry' : 'save')}
          isBusy={isSaving}
          style={isPortrait && styles.cell}
          onPress={savePhoto}
        />
      </View>
      <Button variant="link" {...getLinkButton({fixes, review}, t)} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: SPACING.sm, marginBottom: SPACING.xs},
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
