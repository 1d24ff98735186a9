import {RESOLUTIONS} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge.js';
import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {useFormatters} from '../../../hooks/useFormatters.js';

// Five decimals of a degree are about one metre.
const COORDINATE_DECIMAL_PLACES = 5;
const UTC_OFFSET_PATTERN = /[+-]\d\d:\d\d$/;

const TAMPER_BADGES = {
  ok: {tone: 'success'},
  altered: {tone: 'warning'},
  unknown: {tone: 'neutral', icon: 'help-circle'},
};

function TamperRow({photo, tamperCheck}) {
  const {t} = useTranslation('ledger');
  const {formatRecentDate} = useFormatters();
  const rowProps = {icon: 'shield-checkmark-outline', title: t('check.title')};
  const renderBadge = state => (
    <Badge title={t(`tamperStates.${state}`)} {...TAMPER_BADGES[state]} />
  );

  if (tamperCheck.hasFailed) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('check.incomplete')}
        trailing={renderBadge('unknown')}
      />
    );
  }
  if (tamperCheck.isChecking || !tamperCheck.checkedAt) {
    return <ListRow {...rowProps} subtitle={t('check.checking')} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('check.checkedAt', {
        time: formatRecentDate(tamperCheck.checkedAt),
      })}
      trailing={renderBadge(photo.tamperState)}
    />
  );
}

function LocationRow({photo}) {
  const {t} = useTranslation('ledger');
  const {latitude, longitude, locationAccuracy, locationSource} = photo;
  if (latitude === null || longitude === null) {
    return (
      <ListRow
        icon="location-outline"
        iconColor="textMuted"
        title={t('location.none')}
        titleColor="textMuted"
      />
    );
  }
  const coordinates = [latitude, longitude].map(degrees =>
    degrees.toFixed(COORDINATE_DECIMAL_PLACES),
  );
  const source = t(`location.${locationSource}`);
  return (
    <ListRow
      icon="location-outline"
      title={coordinates.join(', ')}
      value={
        locationAccuracy === null
          ? source
          : `${source} ±${Math.ceil(locationAccuracy)} m`
      }
    />
  );
}

function SizeRow({photo: {widthPx, heightPx, mode, megapixels}}) {
  const {t} = useTranslation('camera');
  // A small sensor gives fewer pixels than the chosen size.
  const resolution = RESOLUTIONS.find(
    ({longSidePx}) => longSidePx === Math.max(widthPx, heightPx),
  );
  const nominalMegapixels = resolution?.nominalMegapixels ?? megapixels;
  return (
    <ListRow
      icon="image-outline"
      title={`${widthPx} × ${heightPx}`}
      value={t(`resolution.names.${mode}`, {nominalMegapixels})}
    />
  );
}

export function PhotoProperties({photo, tamperCheck}) {
  const {formatDateTime} = useFormatters();
  // The time on site, as in the photo's Exif, wherever the phone is now.
  const localCaptureTime = photo.takenAt.replace(UTC_OFFSET_PATTERN, '');
  return (
    <ListCard>
      <TamperRow photo={photo} tamperCheck={tamperCheck} />
      <LocationRow photo={photo} />
      <ListRow icon="time-outline" title={formatDateTime(localCaptureTime)} />
      <SizeRow photo={photo} />
      {photo.blackboardSnapshot.manualTexts.map(({key, label, text}) => (
        <ListRow
          key={key}
          icon="create-outline"
          title={text}
          subtitle={label}
        />
      ))}
    </ListCard>
  );
}
