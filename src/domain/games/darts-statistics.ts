import { divideToHundredths, sumValues } from '../arithmetic';
import type { Visit } from '../match';
import type { Player } from '../player';
import { MAX_VISIT_TOTAL } from './dartboard';
import type { Leg } from './darts';

export type DartTotals = Readonly<{ scored: number; darts: number }>;

type DartsStatistics = Readonly<{
  average: number | null;
  firstNineAverage: number | null;
  /** The fewest darts in a leg that the player won. */
  bestLeg: number | null;
  highestFinish: number | null;
  /** Visits of 100 to 139, 140 to 179, and 180. Each visit counts in one band. */
  count100: number;
  count140: number;
  count180: number;
}>;

export function filterVisits<T extends Visit>(visits: readonly T[], player: Player): T[] {
  return visits.filter((visit) => visit.player === player);
}

export function sumVisits(visits: readonly Visit[]): DartTotals {
  return {
    scored: sumValues(visits.map((visit) => visit.scored)),
    darts: sumValues(visits.map((visit) => visit.darts)),
  };
}

export function getThreeDartAverage({ scored, darts }: DartTotals): number | null {
  return divideToHundredths(3 * scored, darts);
}

export function getDartsStatistics(legs: readonly Leg[], player: Player): DartsStatistics {
  const visitsByLeg = legs.map((leg) => filterVisits(leg.visits, player));
  const visits = visitsByLeg.flat();
  const wonLegs = visitsByLeg.filter((legVisits) => legVisits.at(-1)?.remaining === 0);
  const legDartCounts = wonLegs.map((legVisits) => sumVisits(legVisits).darts);
  const finishes = visits.filter((visit) => visit.remaining === 0).map((visit) => visit.scored);
  const firstNineVisits = visitsByLeg.flatMap((legVisits) => legVisits.slice(0, 3));
  const countVisits = (min: number, max: number): number =>
    visits.filter(({ scored }) => scored >= min && scored <= max).length;

  return {
    average: getThreeDartAverage(sumVisits(visits)),
    firstNineAverage: getThreeDartAverage(sumVisits(firstNineVisits)),
    bestLeg: wonLegs.length > 0 ? Math.min(...legDartCounts) : null,
    highestFinish: wonLegs.length > 0 ? Math.max(...finishes) : null,
    count100: countVisits(100, 139),
    count140: countVisits(140, 179),
    count180: countVisits(MAX_VISIT_TOTAL, MAX_VISIT_TOTAL),
  };
}
