import { PixelRatio, View } from 'react-native';
import { space } from '@/theme';
import { flowing } from './platform';
import { LookContext, type Look } from './look';
import { Paragraph } from './Paragraph';
import { wordsOfSpans } from './parse/spans';
import type { Span, TableBlock } from './parse/types';
import { useStyles } from './RichText.styles';
import { Sideways } from './Sideways';

const CELL_LOOK: Look = { variant: 'small', tone: 'default' };
const LETTER_WIDTH = 8.5;
const WIDEST_COLUMN = 280;
const DOUBLE_WIDTH = /[\u2e80-\ud7af]/g;

/** Room for the longest word or formula, and more for a long text, so that no cell is a tower. */
function widthOf(cell: Span[] = []) {
  const pieces = cell.flatMap((span) =>
    span.formula ? `${wordsOfSpans([span])} ` : span.text.replace(DOUBLE_WIDTH, 'mm ').split(/\s/),
  );
  const longest = pieces.reduce((most, { length }) => Math.max(most, length), 1);
  const letters = Math.max(longest + 1, 2.6 * Math.sqrt(pieces.join('').length));
  return Math.min(WIDEST_COLUMN, letters * LETTER_WIDTH) * PixelRatio.getFontScale() + 2 * space.sm;
}

export function Table({ rows, align, direction }: TableBlock) {
  const styles = useStyles();
  const widths = align.map((_, column) =>
    rows.reduce((most, cells) => Math.max(most, widthOf(cells[column])), 0),
  );
  const width = widths.reduce((sum, each) => sum + each, 0);
  return (
    <LookContext value={CELL_LOOK}>
      <View {...flowing(direction, styles.panel)}>
        <Sideways holds="table">
          <View role="table" style={[styles.grow, { width }]}>
            {rows.map((cells, row) => (
              <View key={row} role="row" style={row === 0 ? styles.tableHead : styles.tableRow}>
                {cells.map((spans, column) => (
                  <View
                    key={column}
                    role={row === 0 ? 'columnheader' : 'cell'}
                    style={[styles.tableCell, { width: widths[column], flexGrow: widths[column] }]}
                  >
                    <Paragraph
                      spans={spans}
                      direction={direction}
                      variant={row === 0 ? 'label' : undefined}
                      style={align[column] && { textAlign: align[column] }}
                    />
                  </View>
                ))}
              </View>
            ))}
          </View>
        </Sideways>
      </View>
    </LookContext>
  );
}
