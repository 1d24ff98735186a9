import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {useServices} from '../../../hooks/useServices.js';
import {useTask} from '../../../hooks/useTask.js';
import {prepareSketchImage} from '../../../store/sketches/prepareSketchImage.js';

// In a narrower window the two buttons share a row only without their icons.
const MIN_WIDTH_FOR_ICONS = 375;

export function SourceButtons({target}) {
  const {t} = useTranslation('sketches');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {imagePicker} = useServices();
  const task = useTask();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  async function pickFromLibrary({signal}) {
    const pickedImage = await imagePicker.pickImage();
    if (!pickedImage) {
      return;
    }
    const image = await dispatch(prepareSketchImage(pickedImage));
    if (!signal.aborted) {
      navigation.navigate('SketchCrop', {image, source: 'library', target});
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={hasIcons && 'images-outline'}
        title={t('fromLibrary')}
        isBusy={task.isRunning}
        onPress={() => task.run(pickFromLibrary)}
      />
      <Button
        variant="secondary"
        icon={hasIcons && 'camera-outline'}
        title={t('sketchCamera')}
        onPress={() => navigation.navigate('SketchCamera', {target})}
      />
    </ButtonRow>
  );
}
