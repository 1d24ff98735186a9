export default {
  emptyTitle: '管理図表は自動で作成',
  emptyMessage:
    '測定項目と測点を追加してください。入力した値が、グラフと統計値つきの出来形管理図表になります。',
  startMeasuring: '測定を始める',
  chooseItem: '測定項目を選択',
  statistics: {
    mean: '平均値',
    maximum: '最大値',
    minimum: '最小値',
    standardDeviation: '標準偏差',
    mode: '最多値',
    measured: '測定数',
  },
  chart: {
    title: '設計値との差',
    label: '差のグラフ（{{minimum}} から {{maximum}}）',
    empty: '差はまだありません',
    withinCount: '{{percent}}%以内 {{withinCount}}/{{totalCount}}点',
  },
  standard: '規格値',
  measurer: '測定者',
  addMeasurer: '氏名を入力',
  columns: {
    point: '測点',
    design: '設計値',
    actual: '実測値',
    difference: '差',
    result: '判定',
  },
  rowLabel:
    '{{label}}：設計値 {{design}}、実測値 {{actual}}、差 {{difference}}、{{result}}',
  print: 'この測定項目を印刷',
  share: {pdf: 'PDF出力', excel: 'Excel出力'},
  scopes: {item: 'この測定項目', workType: 'この工種', project: '工事全体'},
  itemCount: '{{count}}項目',
  writing: '出来形管理図表を作成中',
  severalFiles: 'ページ数が多いため、{{fileCount}}ファイルに分けました。',
};
