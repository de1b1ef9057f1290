import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import type { OsmNode, OsmRelation, OsmWay } from '../src/extract/elements';

export type Element = OsmNode | OsmWay | OsmRelation;

// The numbers are those of the fields in OpenStreetMap's PBF format.
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const MEMBER_TYPES = ['node', 'way', 'relation'];

function message(write: (out: Pbf) => void): Uint8Array {
  const out = new Pbf();
  write(out);

  return out.finish();
}

function deltas(ids: number[]): number[] {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

function fileBlock(type: string, content: Uint8Array): Buffer {
  const blob = message((out) => out.writeBytesField(3, deflateSync(content)));

  const header = message((out) => {
    out.writeStringField(1, type);
    out.writeVarintField(3, blob.length);
  });

  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function dataBlock(element: Element): Buffer {
  const strings = [''];
  const numberOf = (text = ''): number => strings.push(text) - 1;

  const body = message((out) => {
    out.writePackedVarint(2, Object.keys(element.tags ?? {}).map(numberOf));
    out.writePackedVarint(3, Object.values(element.tags ?? {}).map(numberOf));

    if (element.type === 'node') {
      out.writeSVarintField(1, element.id);
      out.writeSVarintField(8, Math.round(element.lat * 1e7));
      out.writeSVarintField(9, Math.round(element.lon * 1e7));
    } else if (element.type === 'way') {
      out.writeVarintField(1, element.id);
      out.writePackedSVarint(8, deltas(element.refs));
    } else {
      const roles = element.members.map(({ role }) => numberOf(role));
      const types = element.members.map(({ type }) => MEMBER_TYPES.indexOf(type));

      out.writeVarintField(1, element.id);
      out.writePackedVarint(8, roles);
      out.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
      out.writePackedVarint(10, types);
    }
  });

  const table = message((out) => strings.forEach((text) => out.writeStringField(1, text)));
  const group = message((out) => out.writeBytesField(GROUP_FIELDS[element.type], body));

  const block = message((out) => {
    out.writeBytesField(1, table);
    out.writeBytesField(2, group);
  });

  return fileBlock('OSMData', block);
}

/** An `.osm.pbf` file with these elements, in this order. */
export function extractFile(elements: Element[]): Buffer {
  const header = message((out) => out.writeStringField(4, 'OsmSchema-V0.6'));

  return Buffer.concat([fileBlock('OSMHeader', header), ...elements.map(dataBlock)]);
}
