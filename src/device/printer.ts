import type { Size } from '../lib/geometry';
import type { FileUri } from './files';

export interface Printer {
  /**
   * Prints self-contained HTML to a PDF in the cache, on sheets of one size, given in points. A print whose
   * engine dies never settles.
   */
  printToFile(html: string, sheet: Size): Promise<FileUri>;
}
