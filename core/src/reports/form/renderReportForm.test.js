import {buildProject} from '../../../../test/helpers/builders.js';
import {buildReport} from '../../../../test/helpers/buildReport.js';
import {renderReportForm} from './renderReportForm.js';

const MARKUP = '<script>alert(1)</script>';

function renderForm(reportFields, options) {
  return renderReportForm({
    project: buildProject(),
    reports: [buildReport(reportFields)],
    language: 'en',
    ...options,
  });
}

function listPages(html) {
  return html.split('<section').slice(1);
}

test.each([
  [0, 1],
  [21, 1],
  [30, 1],
  [31, 2],
  [200, 7],
])('prints %i points on %i pages', (pointCount, pageCount) => {
  const html = renderForm({differences: Array(pointCount).fill(1)});

  expect(listPages(html)).toHaveLength(pageCount);
});

test('repeats the header on a further page', () => {
  const [, secondPage] = listPages(
    renderForm({differences: Array(31).fill(1)}),
  );

  expect(secondPage).toMatch(
    /Road Repair.*Subbase course.*Width w.*±40 mm.*No\.30/s,
  );
});

test('gives the statistics the unit of the differences', () => {
  const html = renderForm({unit: 'm', differenceUnit: 'mm'});

  expect(html).toMatch(/Points measured<.*Mean \(mm\)/s);
});

test('sets a long number smaller to keep it on one line', () => {
  const html = renderForm({points: [{designValue: '12345.6789'}]});

  expect(html).toContain('font-size: 80%">12345.6789<');
});

test('omits the 80% and 50% lines of a bound of zero from the legend', () => {
  const html = renderForm({standardMin: '0', standardMax: null});

  expect(html).not.toContain('% of standard');
});

test('names the measurer', () => {
  const project = buildProject({measurerName: '髙橋 健'});

  expect(renderForm({}, {project})).toContain('髙橋 健');
});

test('uses the words of the trade in Japanese', () => {
  const html = renderForm({differences: [-46]}, {language: 'ja'});

  expect(html).toMatch(/出来形管理図表.*規格値.*最多値.*不合格/s);
});

test('says what a measured point that cannot be judged lacks', () => {
  const html = renderForm({
    differences: [1],
    standardMin: null,
    standardMax: null,
  });

  expect(html).toContain('No standard');
});

test('keeps markup in names and labels text', () => {
  const html = renderForm(
    {name: MARKUP, points: [{label: MARKUP}]},
    {project: buildProject({name: MARKUP})},
  );

  expect(html).not.toContain('<script');
});

test('embeds a sketch once for all pages', () => {
  const uri = 'data:image/jpeg;base64,/9j/AA==';
  const sketchGraphics = {trench: {uri, widthPx: 4, heightPx: 3}};

  const html = renderForm(
    {differences: Array(200).fill(1), sketchId: 'trench'},
    {sketchGraphics},
  );

  expect(html.split(uri)).toHaveLength(2);
});
