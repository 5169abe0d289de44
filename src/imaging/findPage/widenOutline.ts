import { frameBorders } from './borders';
import { writingRunsTowards } from './facingPage';
import { reachOfLettering } from './lettering';
import { cornersOf, distanceAlong, firstSideMovedOut, lineThrough, type Side } from './lines';
import { isWithinReach } from './listOutlines';
import type { Scene } from './scene';
import { listStrips, type Strip } from './strips';

/** How far beyond its last letter a page ends. `guessed` is for a rim that does not show. */
const MARGIN = { min: 2, max: 40, guessed: 8 };

/**
 * A printed band, picture or frame often has a clearer edge than the page has. So each side in turn moves out
 * over what belongs to the page, until none moves. Null where that leads far out of the photo.
 */
export function widenOutline(scene: Scene, borders: Side[], outline: Side[]): Side[] | null {
  const hasMoved = (side: Side): boolean => !outline.includes(side);
  const candidates = [...borders, ...frameBorders(scene)];
  let sides = outline;
  let settled = 0;
  while (settled < sides.length) {
    const [side, ...others] = sides;
    const isFixed = side.kind === 'frame' || side.kind === 'binding';
    const wider = isFixed ? null : widenFirstSide(scene, candidates, sides, hasMoved);
    settled = wider ? 0 : settled + 1;
    sides = [...others, wider ?? side];
    if (wider && !couldBePage(scene, sides)) return null;
  }
  return sides;
}

function widenFirstSide(
  scene: Scene,
  borders: Side[],
  sides: Side[],
  hasMoved: (side: Side) => boolean,
): Side | null {
  const strips = listStrips(scene, borders, sides);
  const printed = strips.filter(
    (strip) => (isBand(strip) || strip.endsInPaper) && !mayBeFacingPage(scene, sides[0], strip),
  );
  // A row of letters also makes a border, so the furthest one is taken.
  const onPage =
    printed.findLast(({ border }) => border.kind === 'rim') ??
    printed[0] ??
    strips.find((strip) => continuesMargin(strip, hasMoved));
  if (onPage) return onPage.border;

  const corners = cornersOf(sides);
  const reach = reachOfLettering(scene, corners);
  if (reach === 0) return null;
  const lettered = strips.find(({ width }) => width > reach + MARGIN.min && width < reach + MARGIN.max);
  if (lettered) return lettered.border;
  return { ...lineThrough(...firstSideMovedOut(corners, reach + MARGIN.guessed)), kind: 'guess' };
}

/** The page's edges carry on along a band or a picture that is printed right up to them. */
function isBand({ flanks }: Strip): boolean {
  return flanks.length > 0 && flanks.every(({ hasEdge }) => hasEdge);
}

/** Beyond a book's gutter the edges carry on too, and the paper comes back, until the photo ends. */
function mayBeFacingPage(scene: Scene, side: Side, { border, flanks }: Strip): boolean {
  const runsOutOfPhoto = border.kind === 'frame' || flanks.length < 2;
  return runsOutOfPhoto && writingRunsTowards(scene, side);
}

/** Once one side of a printed box has moved out to the page's rim, that rim leads on to the next. */
function continuesMargin({ flanks }: Strip, hasMoved: (side: Side) => boolean): boolean {
  return flanks.some(({ neighbour, hasEdge }) => hasEdge && hasMoved(neighbour));
}

/** Sides that taper cross sooner or later, and the side between them then runs backwards. */
function couldBePage(scene: Scene, sides: Side[]): boolean {
  return cornersOf(sides).every(
    (corner, index, corners) =>
      isWithinReach(scene, corner) &&
      distanceAlong(sides[index], corner) < distanceAlong(sides[index], corners[(index + 1) % 4]),
  );
}
