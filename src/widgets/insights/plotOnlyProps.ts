/** Removes the library's axes, whose label boxes are too small for 17-point text. */
export const PLOT_ONLY_PROPS = {
  disableScroll: true,
  endSpacing: 0,
  hideAxesAndRules: true,
  xAxisLabelsHeight: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
};
