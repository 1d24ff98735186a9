import {strFromU8} from 'fflate';

import {encodeUtf8} from '../common/utf8.js';
import {escapeXml} from '../common/xml.js';
import {getDeliveryFields} from './deliveryFields.js';
import {buildApp1Segment, findApp1Content} from './jpegSegments.js';

const XMP_SIGNATURE = encodeUtf8('http://ns.adobe.com/xap/1.0/\0');

const IDENTITY_NAMESPACES = {sokuten: 'urn:sokuten:photo:1.0/'};
const DELIVERY_NAMESPACES = {
  photo: 'http://dcpadv.org/schema/3.0/photoinfo',
  measurement: 'http://dcpadv.org/schema/3.0/measurement',
  item: 'http://dcpadv.org/schema/3.0/measurementitem',
};

// An image editor may rewrite an element as an attribute, so both forms match.
const ID_PATTERN = /sokuten:PhotoId(?:>|=["'])([\w-]{1,80})[<"']/;
const HASH_PATTERN = /(sokuten:Hash(?:>|=["']))([0-9a-f]{64})[<"']/;

/** Renders one element for each entry of `textsByName` that is not null. */
function renderProperties(textsByName) {
  return Object.entries(textsByName)
    .filter(([, text]) => text !== null)
    .map(([name, text]) => `<${name}>${escapeXml(text)}</${name}>`);
}

function formatBoolean(value) {
  return value ? 'True' : 'False';
}

function renderMeasurement(measurement) {
  return [
    '<rdf:li><rdf:Description>',
    ...renderProperties({
      'item:Name': measurement.name,
      'item:Mark': measurement.mark,
      'item:DesignedValue': measurement.designValue,
      'item:MeasuredValue': measurement.actualValue,
      'item:UnitName': measurement.unit,
    }),
    '</rdf:Description></rdf:li>',
  ];
}

function renderMeasurements(measurements) {
  if (measurements.length === 0) {
    return [];
  }
  return [
    '<photo:Measurements><rdf:Description>',
    '<measurement:Classification>0</measurement:Classification>',
    '<measurement:MeasurementItems><rdf:Seq>',
    ...measurements.flatMap(renderMeasurement),
    '</rdf:Seq></measurement:MeasurementItems>',
    '</rdf:Description></photo:Measurements>',
  ];
}

function renderDeliveryProperties(fields) {
  return [
    ...renderProperties({
      'photo:ConstructionName': fields.constructionName,
      // The schema spells it so.
      'photo:Contructor': fields.contractor,
      'photo:LargeClassification': fields.largeClassification,
      'photo:PhotoClassification': fields.photoClassification,
      'photo:ConstructionType': fields.constructionType,
      'photo:MiddleClassification': fields.middleClassification,
      'photo:SmallClassification': fields.smallClassification,
      'photo:Title': fields.title,
      'photo:ShootingSpot': fields.shootingSpot,
      'photo:IsRepresentative': formatBoolean(fields.isRepresentative),
      'photo:IsFrequencyOfSubmission': formatBoolean(
        fields.isFrequencyOfSubmission,
      ),
      'photo:ContractorRemarks': fields.contractorRemarks,
    }),
    ...renderMeasurements(fields.measurements),
  ];
}

/**
 * Builds the XMP segment with the photo's id and `hash`, and with the delivery
 * fields when the record has `deliveryMeta`. All are child elements of one
 * rdf:Description, because a known reader accepts no other form.
 */
export function buildXmpSegment(photo, hash) {
  const hasDeliveryFields = photo.deliveryMeta !== null;
  const namespaces = {
    ...IDENTITY_NAMESPACES,
    ...(hasDeliveryFields && DELIVERY_NAMESPACES),
  };
  const declarations = Object.entries(namespaces).map(
    ([prefix, uri]) => `xmlns:${prefix}="${uri}"`,
  );
  const deliveryLines = hasDeliveryFields
    ? renderDeliveryProperties(getDeliveryFields(photo))
    : [];
  const lines = [
    '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>',
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
    `<rdf:Description rdf:about="" ${declarations.join(' ')}>`,
    ...renderProperties({'sokuten:PhotoId': photo.id, 'sokuten:Hash': hash}),
    ...deliveryLines,
    '</rdf:Description>',
    '</rdf:RDF>',
    '</x:xmpmeta>',
    '<?xpacket end="r"?>',
  ];
  return buildApp1Segment(XMP_SIGNATURE, encodeUtf8(lines.join('\n')));
}

/** Reads `{id, hash, hashOffset}` from a JPEG's XMP, or null when a field is absent. */
export function readXmpIdentity(bytes) {
  const xmp = findApp1Content(bytes, XMP_SIGNATURE);
  if (!xmp) {
    return null;
  }
  // Decoded as Latin-1, a character index equals its byte offset.
  const isLatin1 = true;
  const packet = strFromU8(xmp.content, isLatin1);
  const idMatch = packet.match(ID_PATTERN);
  const hashMatch = packet.match(HASH_PATTERN);
  if (!idMatch || !hashMatch) {
    return null;
  }
  const [, hashPrefix, hash] = hashMatch;
  return {
    id: idMatch[1],
    hash,
    hashOffset: xmp.offset + hashMatch.index + hashPrefix.length,
  };
}
