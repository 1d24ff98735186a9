import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ExportedFilesView} from '../../components/ExportedFilesView.js';
import {Header} from '../../components/Header.js';
import {LicenseGate} from '../../components/LicenseGate.js';
import {StartMeasuringScreen} from '../../components/StartMeasuringScreen.js';
import {selectProjectData} from '../../store/projects/projectSelectors.js';
import {DeliveryCheck} from './DeliveryCheck.js';
import {PhotoVerification} from './PhotoVerification.js';

/** Verifies the photos, shows the check, and then offers the exported media. */
function DeliverySteps({header, projectData, onClose}) {
  const {t} = useTranslation('delivery');
  const [isVerified, setIsVerified] = useState(false);
  const [files, setFiles] = useState(null);

  if (projectData.items.every(item => item.photos.length === 0)) {
    return (
      <StartMeasuringScreen
        header={header}
        projectId={projectData.project.id}
        icon="disc-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  if (!isVerified) {
    return (
      <PhotoVerification
        header={header}
        projectData={projectData}
        onVerified={() => setIsVerified(true)}
        onCancel={onClose}
      />
    );
  }
  if (!files) {
    return (
      <DeliveryCheck
        header={header}
        projectData={projectData}
        onExported={setFiles}
      />
    );
  }
  return (
    <ExportedFilesView
      header={header}
      files={files}
      title={t('ready.title')}
      message={t(files.length === 1 ? 'ready.oneMedium' : 'ready.severalMedia')}
      onDone={onClose}
    />
  );
}

export function DeliveryScreen({route, navigation}) {
  const {t} = useTranslation('delivery');
  const projectData = useSelector(state =>
    selectProjectData(state, route.params.projectId),
  );
  const header = (
    <Header title={t('title')} subtitle={projectData.project.name} />
  );

  return (
    <LicenseGate
      header={header}
      icon="disc-outline"
      title={t('locked.title')}
      message={t('locked.message')}>
      <DeliverySteps
        header={header}
        projectData={projectData}
        onClose={navigation.goBack}
      />
    </LicenseGate>
  );
}
