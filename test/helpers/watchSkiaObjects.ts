import { loadSkia } from '../../dev/node/skia';
import type { SkiaApi } from '../../src/device/drawing';

/** A canvas belongs to its surface, and a rectangle holds no native memory. */
const NEVER_DISPOSED = ['Canvas', 'Rect'];

/** Real Skia, which also tells the kinds of the objects that it has made and nobody has disposed. */
export async function watchSkiaObjects() {
  const alive = new Set<{ __typename__: string }>();

  function watchCalls(target: any): any {
    return new Proxy(target, {
      get(_target, name) {
        const member = target[name];
        const isFactory = member?.CanvasKit !== undefined;
        if (typeof member !== 'function') return isFactory ? watchCalls(member) : member;
        return (...args: unknown[]) => {
          if (name === 'dispose') alive.delete(target);
          const made = member.apply(target, args);
          if (!made?.__typename__ || NEVER_DISPOSED.includes(made.__typename__)) return made;
          alive.add(made);
          return watchCalls(made);
        };
      },
    });
  }

  const skia: SkiaApi = watchCalls(await loadSkia());
  return { skia, undisposed: () => [...alive].map((object) => object.__typename__) };
}
