import { configSchema, parseConfig } from '../config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://app:hunter2@db.example/pennyglass',
  RATES_API_URL: 'http://rates:8080/v2',
};

it('applies the documented defaults', () => {
  expect(parseConfig(configSchema, REQUIRED_VARIABLES)).toEqual({
    ...REQUIRED_VARIABLES,
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: false,
    SCAN_RATE_LIMIT_PER_MINUTE: 30,
    LOG_LEVEL: 'info',
  });
});

it('names every missing variable', () => {
  expect(() => parseConfig(configSchema, {})).toThrow(/DATABASE_URL.*\n.*RATES_API_URL/);
});

it.each([
  ['DATABASE_URL', 'mysql://db.example/pennyglass'],
  ['RATES_API_URL', 'rates.example'],
  ['RATES_API_URL', 'http://user:password@rates.example'],
  ['VISION_API_URL', 'ftp://vision.example'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'sometimes'],
  ['SCAN_RATE_LIMIT_PER_MINUTE', '0'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig(configSchema, { ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

it('does not quote an invalid value', () => {
  const environment = { ...REQUIRED_VARIABLES, DATABASE_URL: 'mysql://app:hunter2@db.example' };

  expect(() => parseConfig(configSchema, environment)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') })
  );
});

it.each([
  ['true', true],
  ['off', false],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('parses TRUST_PROXY=%s', (value, expected) => {
  const config = parseConfig(configSchema, { ...REQUIRED_VARIABLES, TRUST_PROXY: value });

  expect(config.TRUST_PROXY).toEqual(expected);
});
