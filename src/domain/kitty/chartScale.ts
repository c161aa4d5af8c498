const STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];

/**
 * Returns the distance between the grid lines of a chart with two intervals that reaches
 * maxValue: one significant digit, and at least minStep.
 */
export function calculateChartStep(maxValue: number, minStep: number): number {
  const exactStep = Math.max(maxValue / 2, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  return Math.min(
    ...STEP_FACTORS.map(factor => factor * magnitude).filter(step => step >= exactStep),
  );
}
