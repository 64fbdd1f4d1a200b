import {once} from 'node:events';
import type {LabelFields} from '@postnook/domain/labels/labelFields';
import type {LabelReading} from '@postnook/domain/labels/labelReading';
import {createFieldSpans} from '@postnook/domain/labels/nameSpan';
import type {LabelExtractor} from '@postnook/functions/extraction/labelExtractor';

export type FakeExtraction = LabelFields | 'timeout' | 'failure';

/** Answers each call with the next queued extraction, and passes the call to `fallback` when none is queued. */
export class FakeLabelExtractor implements LabelExtractor {
  warmUpCount = 0;
  private readonly queue: FakeExtraction[] = [];

  constructor(private readonly fallback: LabelExtractor) {}

  enqueue(...extractions: FakeExtraction[]): void {
    this.queue.push(...extractions);
  }

  /** Only counts, so that a test with queued extractions never loads the models. */
  async warmUp(): Promise<void> {
    this.warmUpCount++;
  }

  async extractLabel(photo: Buffer, signal: AbortSignal): Promise<LabelReading> {
    const extraction = this.queue.shift();
    if (extraction === undefined) return this.fallback.extractLabel(photo, signal);
    if (extraction === 'failure') throw new Error('FakeLabelExtractor is set to fail this extraction');
    if (extraction === 'timeout') {
      await once(signal, 'abort');
      throw signal.reason;
    }
    return {fields: extraction, nameSpans: createFieldSpans(extraction)};
  }
}
