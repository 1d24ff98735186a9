import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {Header} from '../../../components/Header.js';
import {Screen} from '../../../components/Screen.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {useTask} from '../../../hooks/useTask.js';
import {storeUserSketch} from '../../../store/sketches/sketchThunks.js';
import {useSketchTarget} from '../useSketchTarget.js';
import {CropControls} from './CropControls.js';
import {
  convertToRectangle,
  FULL_CROP,
  QUARTER_TURN_DEGREES,
  rotateCrop,
  trimEdge,
} from './cropGeometry.js';
import {CropView} from './CropView.js';

const FULL_TURN_DEGREES = 360;

/** Params: the `image` from `prepareSketchImage`, its `source`, and the picker's `target`. */
export function SketchCropScreen({route}) {
  const {image, source, target} = route.params;
  const {t} = useTranslation('sketches');
  const dispatch = useDispatch();
  const {formatDateTime} = useFormatters();
  const submitSketch = useSketchTarget(target);
  const task = useTask();
  const [crop, setCrop] = useState(FULL_CROP);
  const [rotationDegrees, setRotationDegrees] = useState(0);

  function rotateImage() {
    setRotationDegrees(
      (rotationDegrees + QUARTER_TURN_DEGREES) % FULL_TURN_DEGREES,
    );
    setCrop(rotateCrop(crop));
  }

  function resetImage() {
    setRotationDegrees(0);
    setCrop(FULL_CROP);
  }

  async function saveSketch({signal}) {
    const sketch = await dispatch(
      storeUserSketch({
        uri: image.uri,
        rotationDegrees,
        crop: convertToRectangle(crop),
        source,
        title: t('defaultName', {dateTime: formatDateTime(new Date())}),
      }),
    );
    if (!signal.aborted) {
      submitSketch(sketch);
    }
  }

  return (
    <Screen
      header={
        <Header
          title={t('crop.title')}
          subtitle={t('crop.hint')}
          action={{
            icon: 'arrow-undo-outline',
            label: t('crop.reset'),
            onPress: resetImage,
          }}
        />
      }
      footer={
        <Button
          title={t('use')}
          isBusy={task.isRunning}
          onPress={() => task.run(saveSketch)}
        />
      }>
      <CropView
        image={image}
        rotationDegrees={rotationDegrees}
        crop={crop}
        setCrop={setCrop}
      />
      <CropControls
        onTrim={edge => setCrop(trimEdge(crop, edge))}
        onRotate={rotateImage}
      />
    </Screen>
  );
}
