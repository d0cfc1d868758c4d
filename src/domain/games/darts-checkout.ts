import { sumValues } from '../arithmetic';
import {
  BULL_NUMBER,
  getFinishDartCounts,
  getFinishingSegments,
  SEGMENTS,
  type Segment,
} from './dartboard';

/** Doubles in order of preference: the most practised, then those that halve after a miss. */
const PREFERRED_DOUBLES = [20, 16, 8, 12, 18, 10, 4];

/** The cost of aiming at `segment`: smaller targets cost more, and so do low trebles. */
function getDartCost({ number, multiplier }: Segment): number {
  if (number === BULL_NUMBER) return multiplier === 1 ? 42 : 70;
  if (multiplier === 1) return 20;
  if (multiplier === 2) return 50;
  if (number === 20) return 30;
  return number >= 10 ? 31 + (20 - number) / 4 : 38;
}

function getFinishingDoubleCost(double: Segment): number {
  if (double.number === BULL_NUMBER) return 25;
  const rank = PREFERRED_DOUBLES.indexOf(double.number);
  // A single on an odd double leaves an odd score, which wastes the next dart.
  return rank >= 0 ? rank : PREFERRED_DOUBLES.length + 2 * (double.number % 2);
}

/** True if a first dart that hits the single instead of the treble still leaves a finish. */
function toleratesMissedTreble(route: readonly Segment[], remaining: number): boolean {
  const [first] = route;
  return first?.multiplier !== 3 || getFinishDartCounts(remaining - first.number, true).includes(2);
}

function getRouteCost(setup: readonly Segment[], last: Segment, doubleOut: boolean): number {
  const setupCost = sumValues(setup.map(getDartCost));
  // The fraction breaks ties in favour of throwing the lowest dart last.
  if (!doubleOut) return setupCost + getDartCost(last) + last.points / 100;
  const remaining = sumValues([...setup, last].map((segment) => segment.points));
  const riskCost = toleratesMissedTreble(setup, remaining) ? 0 : 10;
  return setupCost + getFinishingDoubleCost(last) + riskCost;
}

/** Lists every way to score exactly `points` with at most two darts, the higher dart first. */
function listSetupRoutes(points: number): Segment[][] {
  if (points === 0) return [[]];
  return SEGMENTS.flatMap((first) => {
    const rest = points - first.points;
    if (rest === 0) return [[first]];
    if (rest < 0 || rest > first.points) return [];
    return SEGMENTS.filter((second) => second.points === rest).map((second) => [first, second]);
  });
}

/** Returns the lowest-cost finish from `remaining`, such as "T20 D20", or null if none exists. */
export function getCheckoutHint(remaining: number, doubleOut: boolean): string | null {
  let best: { route: Segment[]; cost: number } | null = null;
  for (const last of getFinishingSegments(doubleOut)) {
    for (const setup of listSetupRoutes(remaining - last.points)) {
      const cost = getRouteCost(setup, last, doubleOut);
      if (!best || cost < best.cost) best = { route: [...setup, last], cost };
    }
  }
  return best?.route.map((segment) => segment.label).join(' ') ?? null;
}
