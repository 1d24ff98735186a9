const SERIAL_NUMBER_LENGTH = 7;
// Generous estimates: a photo's part of PHOTO.XML, and a file's zip headers or sector padding.
const XML_BYTES_PER_PHOTO = 2048;
const OVERHEAD_BYTES_PER_FILE = 2560;

/** A DVD-R holds 4.7 GB, but a zip without the Zip64 extension ends at 4 GiB. */
export const DELIVERY_MEDIA = [
  {id: 'cd', capacityByteCount: 650_000_000},
  {id: 'dvd', capacityByteCount: 4_000_000_000},
];

export const DELIVERY_PATHS = {
  photoXml: 'PHOTO/PHOTO.XML',
  photoDtd: 'PHOTO/PHOTO05.DTD',
  photoDirectory: 'PHOTO/PIC',
  sketchDirectory: 'PHOTO/DRA',
};

function formatFileName(prefix, serialNumber) {
  const digits = String(serialNumber).padStart(SERIAL_NUMBER_LENGTH, '0');
  return `${prefix}${digits}.JPG`;
}

/** Lists the distinct sketches of `entries`, in order of first use. */
export function listDeliverySketches(entries) {
  const references = entries.flatMap(entry => entry.references);
  return [...new Set(references.map(reference => reference.sketch))];
}

/**
 * Names the files of `entries` and fills media in that order. Every medium also
 * holds PHOTO.XML, its DTD and all sketches. `byteCountsById` maps each photo
 * and sketch id to its file size. A sketch without a file is left out.
 */
export function planDelivery({entries, byteCountsById, capacityByteCount}) {
  const getStoredByteCount = ({id}) =>
    byteCountsById.get(id) + OVERHEAD_BYTES_PER_FILE;
  const hasFile = sketch => byteCountsById.has(sketch.id);

  const sketches = listDeliverySketches(entries).filter(hasFile);
  const sketchFiles = sketches.map((sketch, index) => ({
    sketch,
    fileName: formatFileName('D', index + 1),
  }));
  let commonByteCount = (entries.length + 1) * XML_BYTES_PER_PHOTO;
  for (const {sketch} of sketchFiles) {
    commonByteCount += getStoredByteCount(sketch);
  }

  const media = [];
  let medium = null;
  entries.forEach((entry, index) => {
    const byteCount = getStoredByteCount(entry.photo);
    if (!medium || medium.byteCount + byteCount > capacityByteCount) {
      medium = {
        mediumNumber: media.length + 1,
        photoFiles: [],
        byteCount: commonByteCount,
      };
      media.push(medium);
    }
    const serialNumber = index + 1;
    medium.photoFiles.push({
      photo: entry.photo,
      fields: entry.fields,
      references: entry.references.filter(({sketch}) => hasFile(sketch)),
      serialNumber,
      fileName: formatFileName('P', serialNumber),
    });
    medium.byteCount += byteCount;
  });
  return {media, sketchFiles};
}
