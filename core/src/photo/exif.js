import {encodeUtf8} from '../common/utf8.js';
import {buildApp1Segment, findApp1Content} from './jpegSegments.js';
import {
  createAsciiField,
  createByteField,
  createLongField,
  createRationalField,
  createShortField,
  createUndefinedField,
  encodeTiff,
  readShortField,
} from './tiff.js';

const EXIF_SIGNATURE = encodeUtf8('Exif\0\0');

const TAGS = {
  make: 0x010f,
  model: 0x0110,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  software: 0x0131,
  dateTime: 0x0132,
  yCbCrPositioning: 0x0213,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  dateTimeDigitized: 0x9004,
  offsetTime: 0x9010,
  offsetTimeOriginal: 0x9011,
  offsetTimeDigitized: 0x9012,
  componentsConfiguration: 0x9101,
  flashpixVersion: 0xa000,
  colorSpace: 0xa001,
  pixelXDimension: 0xa002,
  pixelYDimension: 0xa003,
};

const GPS_TAGS = {
  versionId: 0x00,
  latitudeRef: 0x01,
  latitude: 0x02,
  longitudeRef: 0x03,
  longitude: 0x04,
  mapDatum: 0x12,
  horizontalPositioningError: 0x1f,
};

const ORIENTATION_UPRIGHT = 1;
const DEFAULT_DOTS_PER_INCH = 72;
const RESOLUTION_UNIT_INCH = 2;
const POSITIONING_CENTERED = 1;
const COLOR_SPACE_SRGB = 1;
const COMPONENTS_Y_CB_CR = [1, 2, 3, 0];
const GPS_VERSION = [2, 3, 0, 0];

// Coordinates are stored in 1/10,000 of an arc second, which is about 3 mm.
const UNITS_PER_ARC_SECOND = 10_000;
const UNITS_PER_ARC_MINUTE = 60 * UNITS_PER_ARC_SECOND;
const UNITS_PER_DEGREE = 60 * UNITS_PER_ARC_MINUTE;
const CENTIMETERS_PER_METER = 100;

/** Splits `2027-01-08T08:30:00+09:00` into Exif's `2027:01:08 08:30:00` and `+09:00`. */
function splitTimestamp(takenAt) {
  const [, date, time, offset] = takenAt.match(/^(.{10})T(.{8})[.\d]*(.+)$/);
  return {
    dateTime: `${date.replace(/-/g, ':')} ${time}`,
    offsetTime: offset === 'Z' ? '+00:00' : offset,
  };
}

function createCoordinateField(tag, degrees) {
  const units = Math.round(Math.abs(degrees) * UNITS_PER_DEGREE);
  return createRationalField(tag, [
    [Math.floor(units / UNITS_PER_DEGREE), 1],
    [Math.floor((units % UNITS_PER_DEGREE) / UNITS_PER_ARC_MINUTE), 1],
    [units % UNITS_PER_ARC_MINUTE, UNITS_PER_ARC_SECOND],
  ]);
}

function listImageFields(photo, {make, model, software}) {
  return [
    createAsciiField(TAGS.make, make),
    createAsciiField(TAGS.model, model),
    createShortField(TAGS.orientation, ORIENTATION_UPRIGHT),
    createRationalField(TAGS.xResolution, [[DEFAULT_DOTS_PER_INCH, 1]]),
    createRationalField(TAGS.yResolution, [[DEFAULT_DOTS_PER_INCH, 1]]),
    createShortField(TAGS.resolutionUnit, RESOLUTION_UNIT_INCH),
    createAsciiField(TAGS.software, software),
    createAsciiField(TAGS.dateTime, splitTimestamp(photo.takenAt).dateTime),
    createShortField(TAGS.yCbCrPositioning, POSITIONING_CENTERED),
  ];
}

function listExifFields(photo) {
  const {dateTime, offsetTime} = splitTimestamp(photo.takenAt);
  return [
    createUndefinedField(TAGS.exifVersion, encodeUtf8('0232')),
    createAsciiField(TAGS.dateTimeOriginal, dateTime),
    createAsciiField(TAGS.dateTimeDigitized, dateTime),
    createAsciiField(TAGS.offsetTime, offsetTime),
    createAsciiField(TAGS.offsetTimeOriginal, offsetTime),
    createAsciiField(TAGS.offsetTimeDigitized, offsetTime),
    createUndefinedField(TAGS.componentsConfiguration, COMPONENTS_Y_CB_CR),
    createUndefinedField(TAGS.flashpixVersion, encodeUtf8('0100')),
    createShortField(TAGS.colorSpace, COLOR_SPACE_SRGB),
    createLongField(TAGS.pixelXDimension, photo.widthPx),
    createLongField(TAGS.pixelYDimension, photo.heightPx),
  ];
}

function listGpsFields({latitude, longitude, locationAccuracy}) {
  const fields = [
    createByteField(GPS_TAGS.versionId, GPS_VERSION),
    createAsciiField(GPS_TAGS.latitudeRef, latitude < 0 ? 'S' : 'N'),
    createCoordinateField(GPS_TAGS.latitude, latitude),
    createAsciiField(GPS_TAGS.longitudeRef, longitude < 0 ? 'W' : 'E'),
    createCoordinateField(GPS_TAGS.longitude, longitude),
    createAsciiField(GPS_TAGS.mapDatum, 'WGS-84'),
  ];
  if (locationAccuracy !== null) {
    const centimeters = Math.round(locationAccuracy * CENTIMETERS_PER_METER);
    fields.push(
      createRationalField(GPS_TAGS.horizontalPositioningError, [
        [centimeters, CENTIMETERS_PER_METER],
      ]),
    );
  }
  return fields;
}

/** Builds the Exif segment of a photo record. `device` is `{make, model, software}`. */
export function buildExifSegment(photo, device) {
  const subdirectories = [
    {tag: TAGS.exifDirectory, fields: listExifFields(photo)},
  ];
  if (photo.latitude !== null) {
    subdirectories.push({tag: TAGS.gpsDirectory, fields: listGpsFields(photo)});
  }
  const tiffBytes = encodeTiff(listImageFields(photo, device), subdirectories);
  return buildApp1Segment(EXIF_SIGNATURE, tiffBytes);
}

/** Reads the Exif orientation of a JPEG. It is 1, upright, when the tag is absent. */
export function readExifOrientation(bytes) {
  const exif = findApp1Content(bytes, EXIF_SIGNATURE);
  if (!exif) {
    return ORIENTATION_UPRIGHT;
  }
  return readShortField(exif.content, TAGS.orientation) ?? ORIENTATION_UPRIGHT;
}
