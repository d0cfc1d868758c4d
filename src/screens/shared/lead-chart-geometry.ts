import { mapPlayers, type ByPlayer } from '@/domain/player';
import { getLargestLead, type Timeline } from '@/domain/timeline';

export const CHART_WIDTH = 320;
export const CHART_HEIGHT = 124;

const PADDING = 6;
const MIN_LEAD_RANGE = 3;
const MAX_BAR_COUNT = 64;
const MAX_SLOT_WIDTH = 48;
const BAR_TO_SLOT_RATIO = 0.78;
const MIN_BAR_HEIGHT = 2;
const CORNER_RADIUS = 3;

type ChartGeometry = Readonly<{
  axisY: number;
  paths: ByPlayer<string>;
  largestLeads: ByPlayer<number>;
}>;

/** Draws a bar from the axis with a rounded end. A negative `height` extends upwards. */
function drawBar(x: number, axisY: number, width: number, height: number): string {
  const radius = Math.min(CORNER_RADIUS, width / 2, Math.abs(height));
  const curve = Math.sign(height) * radius;
  return (
    `M${x} ${axisY}v${height - curve}q0 ${curve} ${radius} ${curve}` +
    `h${width - 2 * radius}q${radius} 0 ${radius} ${-curve}V${axisY}z`
  );
}

/** A long timeline is grouped, and each bar shows the largest lead within its group. */
export function getChartGeometry(timeline: Timeline): ChartGeometry {
  const groupSize = Math.ceil(timeline.length / MAX_BAR_COUNT);
  const groups = Array.from({ length: Math.ceil(timeline.length / groupSize) }, (_, index) =>
    timeline.slice(index * groupSize, (index + 1) * groupSize),
  );
  const leads = mapPlayers((player) => groups.map((group) => getLargestLead(group, player)));
  const largestLeads = mapPlayers((player) => Math.max(0, ...leads[player]));

  const leadRange = Math.max(MIN_LEAD_RANGE, largestLeads[1] + largestLeads[2]);
  const scale = (CHART_HEIGHT - 2 * PADDING) / leadRange;
  const axisY = (CHART_HEIGHT + (largestLeads[1] - largestLeads[2]) * scale) / 2;
  const slotWidth = Math.min(MAX_SLOT_WIDTH, CHART_WIDTH / groups.length);

  const paths = mapPlayers((player) => {
    const direction = player === 1 ? -1 : 1;
    const bars = leads[player].map((lead, index) => {
      if (lead === 0) return '';
      const height = direction * Math.max(MIN_BAR_HEIGHT, lead * scale);
      return drawBar(index * slotWidth, axisY, slotWidth * BAR_TO_SLOT_RATIO, height);
    });
    return bars.join('');
  });
  return { axisY, paths, largestLeads };
}
