import { FileFault } from '../../importing';
import { GrowingLine, NO_TEXTS, readPoint, type Recording, XmlReader } from '../../tracks';
import { withoutCloseFixes } from '../trace';

export const TCX_ROOT = 'TrainingCenterDatabase';

const NO_POINT = { ...NO_TEXTS, lat: '', lon: '' };

/** Reads Garmin's TCX as its text arrives. */
export class TcxReader extends XmlReader {
  private readonly line = new GrowingLine(withoutCloseFixes);
  private title = '';
  private point = { ...NO_POINT };

  constructor() {
    super(TCX_ROOT);
  }

  finishRecording(): Recording {
    this.close();
    this.line.endSegment();

    return { title: this.title, fixes: this.line.fixes() };
  }

  protected readText(text: string): void {
    const [name, parent] = [this.nameAt(), this.nameAt(1)];

    if (parent === 'Position' && this.nameAt(2) === 'Trackpoint') {
      if (name === 'LatitudeDegrees') this.point.lat ||= text.trim();
      if (name === 'LongitudeDegrees') this.point.lon ||= text.trim();
    } else if (parent === 'Trackpoint') {
      if (name === 'AltitudeMeters') this.point.ele ||= text.trim();

      // A course is a plan, and its times are made up.
      if (name === 'Time' && this.nameAt(3) !== 'Course') this.point.time ||= text.trim();
    } else if (parent === 'Course' && name === 'Name') {
      this.title ||= text.trim();
    }
  }

  protected leave(): void {
    if (this.nameAt() !== 'Trackpoint') return;

    this.line.add(readPoint(this.point, this.point));
    this.point = { ...NO_POINT };
  }

  protected refuse(): never {
    throw new FileFault('damaged');
  }
}
