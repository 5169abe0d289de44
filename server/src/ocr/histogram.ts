/** Measures how well positions from -1 to 1 line up. */
export class Histogram {
  private readonly bins: Float64Array;

  constructor(binCount: number) {
    this.bins = new Float64Array(binCount + 1);
  }

  clear(): void {
    this.bins.fill(0);
  }

  /** Shares the weight between the two nearest bins. */
  add(position: number, weight: number): void {
    if (Math.abs(position) >= 1) return;
    const place = ((position + 1) / 2) * (this.bins.length - 1);
    const bin = Math.floor(place);
    this.bins[bin] += weight * (bin + 1 - place);
    this.bins[bin + 1] += weight * (place - bin);
  }

  /** Large when the weight has piled up in a few bins, and small when it is spread evenly. */
  sharpness(): number {
    let squares = 0;
    for (let bin = 0; bin < this.bins.length; bin++) squares += this.bins[bin] * this.bins[bin];
    return squares;
  }
}
