export type SkiaObject = { dispose(): void };

/** Marks an object to be disposed when the work ends, and gives it back. */
type Temporary = <Made extends SkiaObject>(object: Made) => Made;

/** Pixels live outside the JavaScript heap, where waiting for the garbage collector would pile them up. */
export function withTemporaries<Result>(work: (temporary: Temporary) => Result): Result {
  const objects: SkiaObject[] = [];
  try {
    return work((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.reverse().forEach((object) => object.dispose());
  }
}
