import { mergeRecognizedLines } from '../recognizedText';

const buildLine = (text: string, script = 'Latin', x = 0, y = 0) => ({
  text,
  script,
  frame: { x, y, width: 100, height: 20 },
});

test('lines are ordered top to bottom, then left to right', () => {
  const lines = [
    buildLine('third', 'Latin', 0, 50),
    buildLine('second', 'Latin', 200, 0),
    buildLine('first', 'Latin', 0, 4),
  ];

  expect(mergeRecognizedLines(lines)).toEqual(['first', 'second', 'third']);
});

test('the same text at two positions is listed once', () => {
  const lines = [buildLine('Exit 3'), buildLine('ＥＸＩＴ ３', 'Japanese', 0, 300)];

  expect(mergeRecognizedLines(lines)).toEqual(['Exit 3']);
});

test.each([
  ['Keikyū Line', { Japanese: 'Keikyu Llne', Latin: 'Keikyū Line' }],
  ['Gate B', { Chinese: 'Gate 日', Latin: 'Gate B' }],
  ['Exit 東口', { Latin: 'Exit RO', Japanese: 'Exit 東口' }],
  ['京急線のりば', { Latin: 'R#OY', Chinese: '京急線0', Japanese: '京急線のりば' }],
  ['출구', { Latin: '37', Japanese: '喜子', Korean: '출구' }],
  ['到达大厅', { Latin: 'EIX', Japanese: '到大', Chinese: '到达大厅' }],
])('of several readings of one line, %s is kept', (expected, readings) => {
  const lines = Object.entries(readings).map(([script, text]) => buildLine(text, script));

  expect(mergeRecognizedLines(lines)).toEqual([expected]);
});

test('a line without a frame comes last', () => {
  const lines = [{ text: 'unplaced', script: 'Latin', frame: null }, buildLine('placed')];

  expect(mergeRecognizedLines(lines)).toEqual(['placed', 'unplaced']);
});

test('a blank line is dropped', () => {
  expect(mergeRecognizedLines([buildLine('  ')])).toEqual([]);
});
