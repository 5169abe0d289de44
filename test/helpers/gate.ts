/** Lets a test decide when a stand-in's work ends. It starts open. */
export class Gate {
  opened = Promise.resolve();

  /** Closes the gate until the returned function is called. */
  hold = (): (() => void) => {
    let release: () => void;
    this.opened = new Promise((resolve) => (release = resolve));
    return () => release();
  };
}
