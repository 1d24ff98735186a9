/** Omits the 80% and 50% lines of a bound of zero, which would cover the bound's own line. */
export function listDrawnToleranceLines(report) {
  return report.toleranceLines.filter(
    ({percent, value}) => percent === 100 || value !== 0,
  );
}
