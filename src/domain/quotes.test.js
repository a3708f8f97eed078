import cases from '../../server/internal/quote/testdata/quotes.json';
import {
  calculateQuoteTotals,
  convertRequirementToLine,
  listUnquotedRequirements,
} from './quotes';

describe('calculateQuoteTotals', () => {
  test.each(cases)('$name', ({lines, expected}) => {
    expect(calculateQuoteTotals(lines)).toEqual(expected);
  });
});

describe('listUnquotedRequirements', () => {
  test('leaves out a requirement whose line was reworded', () => {
    const panel = {id: 'panel', description: 'Panel', quantity: '2'};
    const door = {id: 'door', description: 'Door', quantity: '1'};
    const line = {
      ...convertRequirementToLine(panel, '0'),
      description: 'Frameless panel',
    };

    expect(listUnquotedRequirements([panel, door], [line])).toEqual([door]);
  });
});
