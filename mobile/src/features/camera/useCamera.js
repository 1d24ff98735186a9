import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useBlackboard} from '../../hooks/useBlackboard.js';
import {useCameraSession} from '../../hooks/useCameraSession.js';
import {useBoardPlacement} from './board/useBoardPlacement.js';
import {useReview} from './review/useReview.js';
import {useCameraOptions} from './useCameraOptions.js';
import {useFrameOrientation} from './useFrameOrientation.js';
import {useLocationFixes} from './useLocationFixes.js';
import {useShutter} from './useShutter.js';
import {useSubject} from './useSubject.js';

/** All state and actions of the camera screen. `panel` is 'tools', 'entry', 'resolution', 'location' or null. */
export function useCamera(params) {
  const navigation = useNavigation();
  const [panel, setPanel] = useState(null);
  const session = useCameraSession();
  const options = useCameraOptions();
  const {orientation, toggleOrientation} = useFrameOrientation(options);
  const subject = useSubject(params);
  const blackboard = useBlackboard(params);
  const board = useBoardPlacement(blackboard, orientation);
  const fixes = useLocationFixes();
  const review = useReview({fixes, onFinish: returnWithPhoto});
  const cameraState = {
    blackboard,
    board,
    fixes,
    options,
    orientation,
    review,
    session,
    subject,
  };
  const shutter = useShutter(cameraState);

  const isReviewComplete =
    params.isReviewOnly && !review.isLoading && !review.draft;
  useEffect(() => {
    if (isReviewComplete) {
      navigation.goBack();
    }
  }, [isReviewComplete, navigation]);

  function returnWithPhoto(photo) {
    const openerName = navigation.getState().routes.at(-2).name;
    const result = {
      savedPhotoId: photo.id,
      savedPointId: photo.pointId,
      savedStationLabel: photo.blackboardSnapshot.pointLabel,
    };
    navigation.popTo(openerName, result, {merge: true});
  }

  function openPanel(name) {
    shutter.stopSelfTimer();
    setPanel(name);
  }

  function openTemplates() {
    setPanel(null);
    navigation.navigate('Blackboard', params);
  }

  function openLastPhoto() {
    navigation.navigate('PhotoDetail', {
      projectId: subject.projectId,
      photoId: subject.lastPhoto.id,
    });
  }

  return {
    ...cameraState,
    shutter,
    panel,
    openPanel,
    closePanel: () => setPanel(null),
    closeCamera: () => navigation.goBack(),
    toggleOrientation,
    openTemplates,
    openLastPhoto,
  };
}
