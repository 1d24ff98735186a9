export default {
  emptyTitle: 'The report form writes itself',
  emptyMessage:
    'Add a measurement item with its points. Each value that you enter appears here, with the chart and the statistics.',
  startMeasuring: 'Start measuring',
  chooseItem: 'Choose item',
  statistics: {
    mean: 'Mean',
    maximum: 'Max',
    minimum: 'Min',
    standardDeviation: 'Std. dev.',
    mode: 'Mode',
    measured: 'Measured',
  },
  chart: {
    title: 'Difference',
    label: 'Chart of the differences, from {{minimum}} to {{maximum}}',
    empty: 'No differences yet',
    withinCount: '{{withinCount}} of {{totalCount}} within {{percent}}%',
  },
  standard: 'Standard',
  measurer: 'Measured by',
  addMeasurer: 'Add a name',
  columns: {
    point: 'Point',
    design: 'Design',
    actual: 'Actual',
    difference: 'Diff.',
    result: 'Result',
  },
  rowLabel:
    '{{label}}: design {{design}}, actual {{actual}}, difference {{difference}}, {{result}}',
  print: 'Print this item',
  share: {pdf: 'Share PDF', excel: 'Share Excel'},
  scopes: {
    item: 'This item',
    workType: 'This work type',
    project: 'Whole project',
  },
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  writing: 'Writing the report form',
  severalFiles: 'The report is long, so it comes as {{fileCount}} files.',
};
