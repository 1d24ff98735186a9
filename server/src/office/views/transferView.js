import {buildBadge} from './badges.js';
import {formatDateTime, formatMegabytes} from './formatters.js';

function sumParts(parts, key) {
  return parts.reduce((sum, part) => sum + part[key], 0);
}

function listPartViews({parts, partCount}, texts) {
  return Array.from({length: partCount}, (_, index) => {
    const partNumber = index + 1;
    const part = parts.find(
      receivedPart => receivedPart.partNumber === partNumber,
    );
    return {
      partNumber,
      name:
        partCount > 1
          ? texts.downloads.formatPartName(partNumber, partCount)
          : texts.downloads.package,
      isMissing: !part,
      summary:
        part &&
        `${texts.formatPhotoCount(part.photoCount)} · ${formatMegabytes(part.byteCount)}`,
    };
  });
}

function listStatusBadges(
  {missingPartsText, alteredPhotoCount, missingFileCount},
  texts,
) {
  const badges = [];
  if (missingPartsText) {
    badges.push(buildBadge('danger', missingPartsText));
  }
  if (alteredPhotoCount > 0) {
    badges.push(
      buildBadge(
        'warning',
        texts.transfers.formatAlteredCount(alteredPhotoCount),
      ),
    );
  }
  if (missingFileCount > 0) {
    badges.push(
      buildBadge(
        'warning',
        texts.transfers.formatMissingFileCount(missingFileCount),
      ),
    );
  }
  return badges.length > 0
    ? badges
    : [buildBadge('success', texts.transfers.complete)];
}

/** Presents all parts of a transfer as one. */
export function buildTransferView(request, transfer = request.transfer) {
  const {texts, language, user} = request;
  const {id, project, partCount} = transfer;
  const parts = listPartViews(transfer, texts);
  const missingPartNumbers = parts
    .filter(part => part.isMissing)
    .map(part => part.partNumber);
  const missingPartsText =
    missingPartNumbers.length > 0 &&
    texts.transfers.formatMissingParts(missingPartNumbers, partCount);
  const alteredPhotoCount = sumParts(transfer.parts, 'alteredPhotoCount');

  return {
    id,
    url: `/office/transfers/${id}`,
    name: project.name,
    contract: [project.contractNo, project.contractor]
      .filter(Boolean)
      .join(' · '),
    senderEmail: transfer.senderEmail,
    isOwn: transfer.senderId === user.id,
    receivedAt: formatDateTime(transfer.receivedAt, language),
    photoCount: sumParts(transfer.parts, 'photoCount'),
    alteredPhotoCount,
    parts,
    receivedPartCount: transfer.parts.length,
    missingPartsText,
  };
}

/** `transfer` is a result of `listVisibleTransfers`. */
export function buildTransferRowView(request, transfer) {
  const {coverPhotoId, missingFileCount} = transfer;
  const view = buildTransferView(request, transfer);
  return {
    ...view,
    coverPhotoId,
    statusBadges: listStatusBadges({...view, missingFileCount}, request.texts),
  };
}
