import { range } from 'es-toolkit';

import { createTestServices } from '@test/app/createTestServices';
import { saveEuroConversion } from '@test/app/historyRecords';

import { getHistoryPage } from '../api/historyQueries';

it('pages through entries with equal timestamps without a gap or a repetition', async () => {
  const services = await createTestServices();
  jest.useFakeTimers();
  for (const amount of range(50)) saveEuroConversion(services, amount);

  const firstPage = getHistoryPage(services.database, 'all', null);
  const secondPage = getHistoryPage(services.database, 'all', firstPage.at(-1));

  const amounts = [...firstPage, ...secondPage].map(({ amount }) => amount.toNumber());
  expect(amounts.sort((first, second) => first - second)).toEqual(range(50));
});
