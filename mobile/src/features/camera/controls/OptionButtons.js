import {useTranslation} from 'react-i18next';

import {Icon} from '../../../components/Icon.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, RADII, SIZES} from '../../../theme/index.js';
import {OPPOSITE_ORIENTATIONS} from '../useFrameOrientation.js';

const FLASH_ICONS = {
  off: 'flash-off-outline',
  auto: 'flash',
  on: 'flash',
  torch: 'flashlight',
};

/** A round button that shows its option's state. `value` is a short text under the icon. */
function OptionButton({
  icon,
  value,
  isActive = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isActive ? 'onAccent' : 'text';
  return (
    <Touchable
      style={[styles.button, isActive && styles.activeButton, style]}
      {...touchableProps}>
      {icon && (
        <Icon name={icon} size={value ? 'small' : 'large'} color={color} />
      )}
      {value && (
        <Text isBold size={icon ? 'caption' : 'body'} color={color}>
          {value}
        </Text>
      )}
    </Touchable>
  );
}

export function FlashButton({options: {flashMode, cycleFlash}}) {
  const {t} = useTranslation('camera');
  return (
    <OptionButton
      icon={FLASH_ICONS[flashMode]}
      value={flashMode === 'auto' && t('flashBadges.auto')}
      label={t(`flash.${flashMode}`)}
      isActive={flashMode !== 'off'}
      onPress={cycleFlash}
    />
  );
}

export function TimerButton({options: {timerSeconds: seconds, cycleTimer}}) {
  const {t} = useTranslation('camera');
  const isActive = seconds > 0;
  return (
    <OptionButton
      icon="timer-outline"
      value={isActive && t('timer.badge', {seconds})}
      label={t(isActive ? 'timer.on' : 'timer.off', {seconds})}
      isActive={isActive}
      onPress={cycleTimer}
    />
  );
}

/** Shows steps and not ratios, because the camera does not report its ratio. */
export function ZoomButton({options: {zoomLevel, cycleZoom}, style}) {
  const {t} = useTranslation('camera');
  const isActive = zoomLevel > 0;
  const zoom = isActive ? `+${zoomLevel}` : '1×';
  return (
    <OptionButton
      icon={isActive && 'search'}
      value={zoom}
      label={t('zoom', {zoom})}
      isActive={isActive}
      style={style}
      onPress={cycleZoom}
    />
  );
}

export function OrientationButton({camera: {orientation, toggleOrientation}}) {
  const {t} = useTranslation('camera');
  const nextOrientation = OPPOSITE_ORIENTATIONS[orientation];
  return (
    <OptionButton
      icon={`phone-${nextOrientation}-outline`}
      label={t(`orientation.${nextOrientation}`)}
      onPress={toggleOrientation}
    />
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  activeButton: {backgroundColor: colors.accent},
}));
