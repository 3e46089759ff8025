import {
  deleteHistoryEntry,
  exportCsvLines,
  renderHistoryWithTwoEntries,
} from '@test/app/historyScreen';

const HEADER = 'date,type,from,amount,to,result,rateUsed,label';
const RECEIPT_ROW = '2027-01-09,receipt,EUR,40,USD,50.00,1.25,Dinner';
const CONVERSION_ROW = '2027-01-08,conversion,EUR,10,USD,12.50,1.25,';

describe('Acceptance check 11: History with 2 items', () => {
  it('exports a header and 2 rows', async () => {
    const services = await renderHistoryWithTwoEntries();

    expect(await exportCsvLines(services)).toEqual([HEADER, RECEIPT_ROW, CONVERSION_ROW]);
  });

  it('leaves 1 after a deletion', async () => {
    const services = await renderHistoryWithTwoEntries();

    await deleteHistoryEntry(/Dinner/);

    expect(await exportCsvLines(services)).toEqual([HEADER, CONVERSION_ROW]);
  });
});
