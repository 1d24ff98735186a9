import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {ChoiceRow} from '../../../components/ChoiceRow.js';
import {LicenseLock} from '../../../components/LicenseLock.js';
import {ListCard} from '../../../components/ListCard.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {Text} from '../../../components/Text.js';
import {selectUser} from '../../../store/account/accountSlice.js';
import {
  countPhotoProblems,
  filterPhotos,
} from '../../../store/archives/packageContents.js';
import {selectIsLicenseActive} from '../../../store/license/licenseSelectors.js';
import {selectProjectData} from '../../../store/projects/projectSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {PackageContents} from '../PackageContents.js';
import {PhotoWarnings} from '../PhotoWarnings.js';
import {Section} from '../Section.js';
import {useExportRunner} from '../useExportRunner.js';
import {TransferDialogs} from './TransferDialogs.js';
import {useUploadAccess} from './useUploadAccess.js';

const DESTINATIONS = ['office', 'share'];

function DestinationChoice({destination, onChange}) {
  const {t} = useTranslation('exports');
  return (
    <View role="radiogroup" aria-label={t('transfer.destination')}>
      <ListCard>
        {DESTINATIONS.map(value => (
          <ChoiceRow
            key={value}
            role="radio"
            title={t(`transfer.${value}`)}
            subtitle={t(`transfer.${value}Hint`)}
            isChecked={value === destination}
            onPress={() => onChange(value)}
          />
        ))}
      </ListCard>
    </View>
  );
}

function SendButton({destination, hasFailed, onPress}) {
  const {t} = useTranslation('exports');
  const {nextStep} = useUploadAccess();
  if (destination === 'office' && nextStep !== 'upload') {
    return <Button title={t(`transfer.${nextStep}`)} onPress={onPress} />;
  }
  if (hasFailed) {
    return <Button icon="refresh" title={t('retry')} onPress={onPress} />;
  }
  if (destination === 'office') {
    return (
      <Button
        icon="cloud-upload-outline"
        title={t('transfer.upload')}
        onPress={onPress}
      />
    );
  }
  return (
    <Button
      icon="archive-outline"
      title={t('transfer.createZip')}
      onPress={onPress}
    />
  );
}

/** Sends the project's values with the photos in `photoIds`, or with all its photos. */
export function TransferPanel({projectId, photoIds, header, children}) {
  const {t} = useTranslation('exports');
  const isLicenseActive = useSelector(selectIsLicenseActive);
  const user = useSelector(selectUser);
  const projectData = useSelector(state => selectProjectData(state, projectId));
  const selectedData = useMemo(
    () => filterPhotos(projectData, photoIds),
    [projectData, photoIds],
  );
  const runner = useExportRunner({hasInlineError: true});
  const [chosenDestination, setChosenDestination] = useState(null);
  const destination = chosenDestination ?? (user ? 'office' : 'share');
  const {errorText, clearError} = runner.task;

  function changeDestination(value) {
    clearError();
    setChosenDestination(value);
  }

  function sendTransfer() {
    // Otherwise a 401 during the upload would change the default destination.
    setChosenDestination(destination);
    runner.startJob({
      projectId,
      kind: 'pc_transfer',
      destination,
      selectedIds: photoIds,
    });
  }

  const footer = isLicenseActive && (
    <>
      {errorText && (
        <Notice
          tone="danger"
          title={t('transfer.failedTitle')}
          message={errorText}
        />
      )}
      <SendButton
        destination={destination}
        hasFailed={Boolean(errorText)}
        onPress={sendTransfer}
      />
    </>
  );
  return (
    <Screen
      isScrollable
      header={header}
      footer={footer}
      contentStyle={styles.content}>
      {isLicenseActive ? (
        <>
          <Section title={t('transfer.contents')}>
            <PackageContents projectData={selectedData} />
            <PhotoWarnings {...countPhotoProblems(selectedData)} />
          </Section>
          <Section title={t('transfer.destination')}>
            <DestinationChoice
              destination={destination}
              onChange={changeDestination}
            />
          </Section>
        </>
      ) : (
        <>
          <LicenseLock title={t('tabs.transfer')} style={styles.lock} />
          <Text size="small" color="textMuted" style={styles.lockMessage}>
            {t('transfer.lockedMessage')}
          </Text>
        </>
      )}
      {children}
      <TransferDialogs runner={runner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm},
  lock: {marginTop: SPACING.sm},
  lockMessage: {paddingHorizontal: SPACING.xs},
});
