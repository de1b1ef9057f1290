import type { Spot } from '@cengia/core/distance';

import type { OsmNode, OsmRelation, OsmWay, Tags } from '../src/extract/elements';
import { towards } from '../src/geometry';
import type { Element } from './extractFile';

/** Metres east and north of a place where no real route lies. */
export type Point = [number, number];

export function at(east: number, north: number): Spot {
  return towards(towards({ lat: 45, lng: 10 }, 90, east), 0, north);
}

/** A made-up map. Ways meet wherever they share a point. */
export class Sketch {
  private readonly nodes = new Map<string, OsmNode>();
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  node(point: Point, tags?: Tags): number {
    const { lat, lng: lon } = at(...point);
    const node = this.nodes.get(String(point)) ?? {
      type: 'node',
      id: this.nodes.size + 1,
      lat,
      lon,
    };
    this.nodes.set(String(point), { ...node, tags: tags ?? node.tags });

    return node.id;
  }

  /** Gives its id as the catalogue writes it. */
  way(tags: Tags, ...points: Point[]): string {
    const refs = points.map((point) => this.node(point));

    return `w${this.ways.push({ type: 'way', id: this.ways.length + 1, refs, tags })}`;
  }

  square(tags: Tags, [east, north]: Point): string {
    const [west, south] = [east - 20, north - 20];

    return this.way(
      tags,
      [west, south],
      [west + 40, south],
      [west + 40, south + 40],
      [west, south + 40],
      [west, south],
    );
  }

  relation(tags: Tags, ...ways: string[]): string {
    const members = ways.map((id) => ({
      type: 'way' as const,
      ref: Number(id.slice(1)),
      role: '',
    }));
    const id = this.relations.length + 1;

    return `r${this.relations.push({ type: 'relation', id, members, tags })}`;
  }

  elements(): Element[] {
    return [...this.nodes.values(), ...this.ways, ...this.relations];
  }
}
