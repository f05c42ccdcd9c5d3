import { parseRecording } from '../../dev/recordings/parseRecording';

const HEADER = 't_ms,ax,ay,az,gx,gy,gz';
const FIRST_ROW = '0,0.5,-0.25,1,0,0,0';
const SECOND_ROW = '20,0,0,1,1e-3,0,0.75';
const CSV = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');

test.each([
  ['plain CSV', CSV],
  ['a byte order mark', `\uFEFF${CSV}`],
  ['mixed line endings', `${HEADER}\r\n${FIRST_ROW}\n${SECOND_ROW}\r`],
  ['semicolons with decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['blank rows', `\n${HEADER}\n\n${FIRST_ROW}\n,,,,,,\n${SECOND_ROW}\n\n`],
  ['a title row', `Trail run, day 2\n${CSV}`],
  ['padded, upper-case cells', CSV.toUpperCase().replaceAll(',', ' , ')],
  [
    'reordered and extra columns',
    'gz,note,t_ms,ax,ay,az,gx,gy\n0,"a, b",0,0.5,-0.25,1,0,0\n0.75,,20,0,0,1,0.001,0',
  ],
])('reads %s', (_, text) => {
  expect(parseRecording(text)).toEqual([
    { t: 0, ax: 0.5, ay: -0.25, az: 1, gx: 0, gy: 0, gz: 0 },
    { t: 20, ax: 0, ay: 0, az: 1, gx: 0.001, gy: 0, gz: 0.75 },
  ]);
});

test('keeps a non-finite sensor value as NaN', () => {
  expect(parseRecording(`${HEADER}\n0,NaN,-inf,1,0,0,0`)).toMatchObject([{ ax: NaN, ay: NaN }]);
});

test.each([
  ['an empty file', '', 'row 1: column t_ms is missing'],
  ['a missing column', 't_ms,ax,ay,az,gx,gy\n0,0,0,1,0,0', 'row 1: column gz is missing'],
  ['a repeated column', `${HEADER},ax\n${FIRST_ROW},0`, 'row 1: column ax appears 2 times'],
  ['no samples', HEADER, 'row 2: expected at least one sample'],
  ['text', `${CSV}\n40,0,0x10,1,0,0,0`, 'row 4, column ay: expected a number, found "0x10"'],
  ['an empty cell', `${CSV}\n\n40,,0,1,0,0,0`, 'row 5, column ax: expected a number, found ""'],
  ['a short row', `${CSV}\n40,0,0,1`, 'row 4, column gx'],
  ['unquoted decimal commas', `${CSV}\n40,0,5,0,1,0,0,0`, 'row 4: 8 cells, but the header has 7'],
  ['a non-finite time', `${CSV}\nNaN,0,0,1,0,0,0`, 'row 4, column t_ms'],
  ['a decreasing time', `${CSV}\n10,0,0,1,0,0,0`, 'row 4, column t_ms: 10 is earlier'],
  ['an unclosed quote', `${CSV}\n40,"0,0,1,0,0,0`, 'row 4: Quoted field unterminated'],
])('rejects %s', (_, text, expectedMessage) => {
  expect(() => parseRecording(text)).toThrow(expectedMessage);
});
