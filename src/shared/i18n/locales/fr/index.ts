import about from './about.json';
import charts from './charts.json';
import common from './common.json';
import convert from './convert.json';
import currency from './currency.json';
import history from './history.json';
import live from './live.json';
import offline from './offline.json';
import paywall from './paywall.json';
import permissions from './permissions.json';
import quota from './quota.json';
import rates from './rates.json';
import result from './result.json';
import rules from './rules.json';
import scan from './scan.json';
import settings from './settings.json';
import tips from './tips.json';
import watch from './watch.json';
import widgets from './widgets.json';

export default {
  about,
  charts,
  common,
  convert,
  currency,
  history,
  live,
  offline,
  paywall,
  permissions,
  quota,
  rates,
  result,
  rules,
  scan,
  settings,
  tips,
  watch,
  widgets,
};
