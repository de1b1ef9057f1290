import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { TrackFault } from './fault';
import { checkFormat, damaged } from './gpxFormat';
import { readPoint } from './gpxPoint';
import { GrowingLine, type Thinning } from './growingLine';
import type { ReadTrack } from './track';

const BEGINNING_LENGTH = 16_384;
const MAX_DEPTH = 100;
const MAX_ATTRIBUTES = 1000;

/**
 * Ampersands and control characters, which exporters leave unescaped in names. Only numbers are
 * read, so no entity is needed, and none can be made to swell.
 */
const UNREAD_CHARACTERS = /&|[^\t\n\r -\uFFFD]/g;

/** Breaches of XML's rules that cannot touch a point. */
const HARMLESS_ERRORS = /malformed comment|XML declaration/;

/** Reads the line of a GPX 1.0 or 1.1 file as its text arrives. Throws a `TrackFault`. */
export class GpxReader {
  private readonly parser = new SaxesParser();
  private readonly recorded: GrowingLine;
  private readonly planned: GrowingLine;

  /** The names of the open elements, outermost first. */
  private readonly path: string[] = [];
  private beginning = '';
  private attributeCount = 0;
  private point = { ele: '', time: '' };
  private hasWaypoints = false;
  private creditsOsm = false;

  /** With `thin`, a file of any length takes little memory. */
  constructor(thin?: Thinning) {
    this.recorded = new GrowingLine(thin);
    this.planned = new GrowingLine(thin);

    this.parser.on('opentag', (tag) => this.enter(tag));
    this.parser.on('closetag', (tag) => this.leave(tag));
    this.parser.on('text', (text) => this.readText(text));
    this.parser.on('cdata', (text) => this.readText(text));
    this.parser.on('attribute', () => {
      if (++this.attributeCount > MAX_ATTRIBUTES) this.refuse('a tag has too many attributes');
    });
    this.parser.on('error', ({ message }) => {
      if (!HARMLESS_ERRORS.test(message)) this.refuse(`line ${message}`);
    });
  }

  write(text: string): this {
    if (this.beginning.length < BEGINNING_LENGTH) {
      this.beginning = (this.beginning + text).trimStart().slice(0, BEGINNING_LENGTH);
    }

    this.parser.write(text.replace(UNREAD_CHARACTERS, ' '));

    return this;
  }

  finish(): ReadTrack {
    if (this.path.length > 0) this.refuse('it is cut short before </gpx>');
    this.parser.close();

    // A file with both holds one way twice, and the track is the finer of the two.
    const recorded = this.recorded.finish();
    const line = recorded.segments.length > 0 ? recorded : this.planned.finish();
    if (line.segments.length > 0) return { ...line, creditsOsm: this.creditsOsm };

    const holds = this.hasWaypoints ? 'waypoints, but no' : 'no';

    throw new TrackFault(
      'gpx_no_line',
      `The GPX file holds ${holds} track or route with two different points`,
    );
  }

  private enter(tag: SaxesTagPlain): void {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const depth = this.path.push(name);
    this.attributeCount = 0;

    if (depth === 1 && name !== 'gpx') this.refuse(`it goes on with <${name}>`);
    if (depth > MAX_DEPTH) this.refuse(`its tags are nested more than ${MAX_DEPTH} deep`);

    if (name === 'trkpt' || name === 'rtept') this.point = { ele: '', time: '' };
    if (this.isAt('wpt')) this.hasWaypoints = true;
    if (this.isAt('metadata', 'copyright')) {
      this.creditsOsm = /openstreetmap/i.test(tag.attributes.author ?? '');
    }
  }

  private readText(text: string): void {
    const isHeight = this.isAt('trk', 'trkseg', 'trkpt', 'ele') || this.isAt('rte', 'rtept', 'ele');

    if (isHeight) this.point.ele ||= text.trim();
    if (this.isAt('trk', 'trkseg', 'trkpt', 'time')) this.point.time ||= text.trim();
  }

  private leave({ attributes }: SaxesTagPlain): void {
    if (this.isAt('trk', 'trkseg', 'trkpt')) this.recorded.add(readPoint(attributes, this.point));
    if (this.isAt('trk', 'trkseg')) this.recorded.endSegment();
    if (this.isAt('rte', 'rtept')) this.planned.add(readPoint(attributes, this.point));
    if (this.isAt('rte')) this.planned.endSegment();

    this.path.pop();
  }

  /** Whether these are the open elements inside `<gpx>`. */
  private isAt(...names: string[]): boolean {
    const { path } = this;

    return path.length === names.length + 1 && names.every((name, at) => path[at + 1] === name);
  }

  /** A file that is no GPX at all is named for what it is, and not as a damaged one. */
  private refuse(detail: string): never {
    checkFormat(this.beginning);

    throw damaged(detail);
  }
}
