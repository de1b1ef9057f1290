import { TrackFault } from './fault';
import { checkFormat, damaged } from './gpxFormat';
import { NO_TEXTS, readPoint } from './gpxPoint';
import { GrowingLine, type Thinning } from './growingLine';
import type { ReadTrack, Recording } from './track';
import { type Attributes, XmlReader } from './xmlReader';

const BEGINNING_LENGTH = 16_384;

/** Reads the line of a GPX 1.0 or 1.1 file as its text arrives. Throws a `TrackFault`. */
export class GpxReader extends XmlReader {
  private readonly recorded: GrowingLine;
  private readonly planned: GrowingLine;

  private beginning = '';
  private title = '';
  private point = { ...NO_TEXTS };
  private hasWaypoints = false;
  private creditsOsm = false;

  /** With `thin`, a file of any length takes little memory. */
  constructor(thin?: Thinning) {
    super('gpx');
    this.recorded = new GrowingLine(thin);
    this.planned = new GrowingLine(thin);
  }

  override write(text: string): this {
    if (this.beginning.length < BEGINNING_LENGTH) {
      this.beginning = (this.beginning + text).trimStart().slice(0, BEGINNING_LENGTH);
    }

    return super.write(text);
  }

  finish(): ReadTrack {
    this.close();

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

  /** In place of `finish`, for the phone that recorded it: the same line, with its times. */
  finishRecording(): Recording {
    this.close();
    const recorded = this.recorded.fixes();

    return { title: this.title, fixes: recorded.length > 0 ? recorded : this.planned.fixes() };
  }

  protected readText(text: string): void {
    const [name, parent] = [this.nameAt(), this.nameAt(1)];

    if (parent === 'trkpt' && (name === 'ele' || name === 'time' || name === 'type')) {
      this.point[name] ||= text.trim();
    }
    if (parent === 'rtept' && name === 'ele') this.point.ele ||= text.trim();
    if ((parent === 'trk' || parent === 'rte') && name === 'name') this.title ||= text.trim();
  }

  protected leave(attributes: Attributes): void {
    switch (this.nameAt()) {
      case 'trkpt':
        if (this.isAt('trk', 'trkseg', 'trkpt')) this.add(this.recorded, attributes);
        break;
      case 'rtept':
        if (this.isAt('rte', 'rtept')) this.add(this.planned, attributes);
        break;
      case 'trkseg':
        return this.recorded.endSegment();
      case 'rte':
        return this.planned.endSegment();
      case 'wpt':
        this.hasWaypoints = true;
        break;
      case 'copyright':
        this.creditsOsm ||= /openstreetmap/i.test(attributes.author ?? '');
    }
  }

  /** A file that is no GPX at all is named for what it is, and not as a damaged one. */
  protected refuse(detail: string): never {
    checkFormat(this.beginning);

    throw damaged(detail);
  }

  private add(line: GrowingLine, attributes: Attributes): void {
    line.add(readPoint(attributes, this.point));
    this.point = { ...NO_TEXTS };
  }
}
