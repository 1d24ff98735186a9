import ExifReader from 'exifreader';
import jpeg from 'jpeg-js';

import {buildItem} from '../../../test/helpers/builders.js';
import {
  buildJpeg,
  buildSavedPhoto,
  computeSha256,
} from '../../../test/helpers/buildSavedPhoto.js';
import {verifyPhotoRecord} from './tamperHash.js';

const DELIVERY_META = {
  middleClassification: '舗装工',
  smallClassification: '下層路盤',
};

async function readSavedTags(fields) {
  const {bytes} = await buildSavedPhoto(fields);
  return ExifReader.load(Buffer.from(bytes), {expanded: true});
}

function getDescriptions(tags) {
  return Object.fromEntries(
    Object.entries(tags).map(([name, tag]) => [name, tag.description]),
  );
}

function buildEntries(...itemNames) {
  return itemNames.map(name => {
    const points = [{label: 'No.3', designValue: '500', actualValue: '496'}];
    const item = buildItem({name, points});
    return {item, point: item.points[0]};
  });
}

test('leaves the pixels unchanged', async () => {
  const jpegBytes = buildJpeg();

  const {bytes} = await buildSavedPhoto({jpegBytes});

  expect(jpeg.decode(bytes).data).toEqual(jpeg.decode(jpegBytes).data);
});

describe('Exif', () => {
  test('has the local capture time with its offset', async () => {
    const {exif} = await readSavedTags({takenAt: '2027-01-08T08:30:00+09:00'});

    expect(getDescriptions(exif)).toMatchObject({
      DateTimeOriginal: '2027:01:08 08:30:00',
      OffsetTimeOriginal: '+09:00',
    });
  });

  test('names the camera and the software', async () => {
    const {exif} = await readSavedTags();

    expect(getDescriptions(exif)).toMatchObject({
      Make: 'Example',
      Model: 'Phone 1',
      Software: 'Sokuten 1.0.0',
    });
  });

  test('describes an upright image of the recorded size', async () => {
    const {exif} = await readSavedTags();

    expect(exif).toMatchObject({
      Orientation: {value: 1},
      PixelXDimension: {value: 64},
      PixelYDimension: {value: 48},
    });
  });

  test.each([
    [35.68124, 139.76713],
    [-33.44889, -70.66927],
    [0, -0.00001],
    [35.99999999999, 180],
  ])('has the coordinates %f, %f', async (latitude, longitude) => {
    const {gps} = await readSavedTags({latitude, longitude});

    expect(gps.Latitude).toBeCloseTo(latitude, 7);
    expect(gps.Longitude).toBeCloseTo(longitude, 7);
  });

  test('has the accuracy of the fix', async () => {
    const {exif} = await readSavedTags({
      latitude: 35,
      longitude: 139,
      locationAccuracy: 4.25,
    });

    expect(exif.GPSHPositioningError.value).toEqual([425, 100]);
  });

  test('has no GPS tags without a fix', async () => {
    const {exif} = await readSavedTags({latitude: null, longitude: null});

    expect(Object.keys(exif).join()).not.toContain('GPS');
  });
});

describe('XMP', () => {
  test('has no delivery fields without deliveryMeta', async () => {
    const {xmp} = await readSavedTags({deliveryMeta: null});

    expect(xmp._raw).not.toContain('dcpadv.org');
  });

  test('has the classification with deliveryMeta', async () => {
    const {xmp} = await readSavedTags({
      entries: buildEntries('幅 w', '厚さt1'),
      deliveryMeta: DELIVERY_META,
    });

    expect(getDescriptions(xmp)).toMatchObject({
      ConstructionName: 'Road Repair',
      LargeClassification: '工事',
      PhotoClassification: '出来形管理写真',
      ConstructionType: 'Subbase course',
      MiddleClassification: '舗装工',
      SmallClassification: '下層路盤',
      Title: '幅 w・厚さt1 No.3',
      ShootingSpot: 'No.3',
      IsRepresentative: 'False',
      IsFrequencyOfSubmission: 'True',
    });
  });

  test('has each measurement as child elements', async () => {
    const {xmp} = await readSavedTags({
      entries: buildEntries('Width w'),
      deliveryMeta: DELIVERY_META,
    });

    expect(xmp._raw).toContain(
      [
        '<rdf:li><rdf:Description>',
        '<item:Name>Width w</item:Name>',
        '<item:Mark>w</item:Mark>',
        '<item:DesignedValue>500</item:DesignedValue>',
        '<item:MeasuredValue>496</item:MeasuredValue>',
        '<item:UnitName>mm</item:UnitName>',
      ].join('\n'),
    );
  });

  test('does not count an overview as a photo for submission', async () => {
    const {xmp} = await readSavedTags({
      entries: [{item: buildItem()}],
      deliveryMeta: DELIVERY_META,
    });

    expect(xmp.IsFrequencyOfSubmission.description).toBe('False');
  });

  test("keeps markup in a user's text as text and drops control characters", async () => {
    const {xmp} = await readSavedTags({
      entries: buildEntries('</x> & 𠮷\u0007'),
      deliveryMeta: DELIVERY_META,
    });

    expect(xmp.Title.description).toBe('</x> & 𠮷 No.3');
  });

  test("verifies when a user's text resembles the hash field", async () => {
    const {photo, bytes} = await buildSavedPhoto({
      entries: buildEntries(`sokuten:Hash="${'1'.repeat(64)}"`),
      deliveryMeta: DELIVERY_META,
    });

    expect(await verifyPhotoRecord(bytes, photo, computeSha256)).toBe('ok');
  });
});
