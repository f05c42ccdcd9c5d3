import Papa from 'papaparse';
import type { MotionSample } from '../../src/api/services';

const COLUMNS = ['t_ms', 'ax', 'ay', 'az', 'gx', 'gy', 'gz'] as const;
type Column = (typeof COLUMNS)[number];

const DELIMITERS = [',', ';', '\t', '|'];
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const NON_FINITE_PATTERN = /^[+-]?(nan|inf|infinity)$/i;

/** Bounds the search for the header below title rows, in characters. */
const HEADER_SEARCH_LENGTH = 16_384;

interface Header {
  delimiter: string;
  rowNumber: number;
  names: string[];
}

function countKnownColumns({ names }: Header): number {
  return COLUMNS.filter(column => names.includes(column)).length;
}

/** The header is the row, and the delimiter the character, that give the most known columns. */
function findHeader(csvText: string): Header {
  let best: Header = { delimiter: ',', rowNumber: 1, names: [] };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(csvText.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    data.forEach((cells, rowIndex) => {
      const names = cells.map(cell => cell.trim().toLowerCase());
      const header = { delimiter, rowNumber: rowIndex + 1, names };
      if (countKnownColumns(header) > countKnownColumns(best)) {
        best = header;
      }
    });
  }
  for (const column of COLUMNS) {
    const count = best.names.filter(name => name === column).length;
    if (count !== 1) {
      const problem = count === 0 ? 'is missing' : `appears ${count} times`;
      throw new Error(
        `row ${best.rowNumber}: column ${column} ${problem}; expected the header ${COLUMNS}`,
      );
    }
  }
  return best;
}

function parseSample(cells: string[], header: Header, rowNumber: number): MotionSample {
  const { names, delimiter } = header;
  if (cells.length > names.length && cells.slice(names.length).some(cell => cell.trim() !== '')) {
    throw new Error(`row ${rowNumber}: ${cells.length} cells, but the header has ${names.length}`);
  }

  function parseCell(column: Column): number {
    const text = cells[names.indexOf(column)]?.trim() ?? '';
    const decimalText = delimiter === ',' ? text : text.replace(',', '.');
    if (DECIMAL_PATTERN.test(decimalText) && Number.isFinite(Number(decimalText))) {
      return Number(decimalText);
    }
    if (column !== 't_ms' && NON_FINITE_PATTERN.test(text)) {
      return NaN;
    }
    throw new Error(
      `row ${rowNumber}, column ${column}: expected a number, found ${JSON.stringify(text)}`,
    );
  }

  return {
    t: parseCell('t_ms'),
    ax: parseCell('ax'),
    ay: parseCell('ay'),
    az: parseCell('az'),
    gx: parseCell('gx'),
    gy: parseCell('gy'),
    gz: parseCell('gz'),
  };
}

/**
 * Reads a CSV with the columns t_ms, ax, ay, az, gx, gy and gz; docs/replay.md has the details.
 * Throws an Error whose one-line message names the row, counted from 1 at the top of the file.
 */
export function parseRecording(csvText: string): MotionSample[] {
  // The parser takes one line ending for the whole text, and concatenated logs can mix them.
  const text = csvText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const samples: MotionSample[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step: ({ data: cells, errors: [error] }) => {
      rowNumber += 1;
      if (error !== undefined) {
        throw new Error(`row ${rowNumber}: ${error.message}`);
      }
      if (rowNumber <= header.rowNumber || cells.every(cell => cell.trim() === '')) {
        return;
      }
      const sample = parseSample(cells, header, rowNumber);
      const previousT = samples.at(-1)?.t ?? -Infinity;
      if (sample.t < previousT) {
        throw new Error(
          `row ${rowNumber}, column t_ms: ${sample.t} is earlier than the previous ${previousT}`,
        );
      }
      samples.push(sample);
    },
  });
  if (samples.length === 0) {
    throw new Error(`row ${header.rowNumber + 1}: expected at least one sample below the header`);
  }
  return samples;
}
