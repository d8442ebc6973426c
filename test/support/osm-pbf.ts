import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

// Field numbers are those of fileformat.proto and osmformat.proto.

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeFileBlock(type, content) {
  const blob = encodeMessage((pbf) => pbf.writeBytesField(3, deflateSync(content)));
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeNode(id, [lng, lat]) {
  return encodeMessage((pbf) => {
    pbf.writeSVarintField(1, id);
    pbf.writeSVarintField(8, Math.round(lat * 1e7));
    pbf.writeSVarintField(9, Math.round(lng * 1e7));
  });
}

/** Encodes an extract with one primary road. The node of a null point is left out of the file. */
export function encodeRoadExtract(points) {
  const stringTable = encodeMessage((pbf) => {
    for (const text of ['', 'highway', 'primary']) pbf.writeStringField(1, text);
  });
  const nodeIdDeltas = points.map(() => 1);
  const way = encodeMessage((pbf) => {
    pbf.writeVarintField(1, 1);
    pbf.writePackedVarint(2, [1]);
    pbf.writePackedVarint(3, [2]);
    pbf.writePackedSVarint(8, nodeIdDeltas);
  });
  const nodeGroup = encodeMessage((pbf) => {
    for (const [index, point] of points.entries()) {
      if (point) pbf.writeBytesField(1, encodeNode(index + 1, point));
    }
  });
  const wayGroup = encodeMessage((pbf) => pbf.writeBytesField(3, way));
  const block = encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, nodeGroup);
    pbf.writeBytesField(2, wayGroup);
  });
  const header = encodeMessage((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([encodeFileBlock('OSMHeader', header), encodeFileBlock('OSMData', block)]);
}
