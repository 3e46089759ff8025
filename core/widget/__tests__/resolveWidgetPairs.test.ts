import { formatPairCode } from '../../currency/currencyPair';
import { resolveWidgetPairs } from '../resolveWidgetPairs';

const RATES = { USD: 1, EUR: 0.8, GBP: 0.75, JPY: 150 };

function resolveCodes(widgetPairs, favorites) {
  return resolveWidgetPairs({ widgetPairs, homeCurrency: 'USD' }, favorites, RATES).map(
    formatPairCode
  );
}

it('pairs each other favourite with the home currency by default', () => {
  expect(resolveCodes(null, ['GBP', 'USD', 'EUR'])).toEqual(['GBPUSD', 'EURUSD']);
});

it('turns a default pair so that its rate is at least 1', () => {
  expect(resolveCodes(null, ['JPY'])).toEqual(['USDJPY']);
});

it('keeps the direction that the user chose', () => {
  expect(resolveCodes(['JPYUSD'], ['EUR'])).toEqual(['JPYUSD']);
});

it('stops at eight default pairs', () => {
  expect(resolveCodes(null, 'EUR GBP JPY THB CHF MXN INR KRW VND'.split(' '))).toHaveLength(8);
});
