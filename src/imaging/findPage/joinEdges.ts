import type { Edge } from './edges';
import type { Spot } from './judgeSpot';
import { cosineBetween, depthInside, fitLine, type Line } from './lines';

export type JoinedEdge = { line: Line; spots: Spot[] };

const MAX_JOINED_EDGES = 50;
const MAX_EDGE_DISTANCE = 5;
const MAX_SPOT_DISTANCE = 2;
/** The cosine of 13°. */
const MIN_ALIGNMENT = 0.974;
/** An edge that mostly lies on earlier lines would only repeat them. */
const MIN_NEW_SHARE = 0.4;

/** Extends each of the first edges to a line through every spot that lines up with it, across any gaps. */
export function joinEdges(edges: Edge[]): JoinedEdge[] {
  const straight = edges.filter((edge) => !edge.isCurled);
  const joined: JoinedEdge[] = [];
  const used = new Set<Spot>();
  for (const edge of edges) {
    if (joined.length === MAX_JOINED_EDGES) break;
    if (edge.isCurled) {
      joined.push(edge);
    } else if (edge.spots.filter((spot) => !used.has(spot)).length >= MIN_NEW_SHARE * edge.spots.length) {
      const extended = extend(edge.line, straight);
      extended.spots.forEach((spot) => used.add(spot));
      joined.push(extended);
    }
  }
  return joined;
}

function extend(start: Line, edges: Edge[]): JoinedEdge {
  const nearby = edges.filter(({ line }) => linesUp(start, line)).flatMap(({ spots }) => spots);
  // A short edge aims poorly, and each fit brings further spots within reach.
  const line = refit(refit(start, nearby), nearby);
  return { line, spots: spotsOn(line, nearby) };
}

function linesUp(line: Line, other: Line): boolean {
  return (
    Math.abs(depthInside(line, other)) < MAX_EDGE_DISTANCE &&
    Math.abs(cosineBetween(line, other)) > MIN_ALIGNMENT
  );
}

function refit(line: Line, spots: Spot[]): Line {
  const near = spotsOn(line, spots);
  return near.length > 2 ? fitLine(near) : line;
}

function spotsOn(line: Line, spots: Spot[]): Spot[] {
  return spots.filter((spot) => Math.abs(depthInside(line, spot)) < MAX_SPOT_DISTANCE);
}
