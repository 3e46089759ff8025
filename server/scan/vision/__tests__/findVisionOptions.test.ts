import { findVisionOptions } from '../findVisionOptions';

it('returns undefined when no model is configured', () => {
  expect(findVisionOptions({})).toBeUndefined();
});

it.each([{ VISION_API_URL: 'http://vision.example/v1' }, { VISION_MODEL: 'test-model' }])(
  'refuses %j alone',
  (config) => {
    expect(() => findVisionOptions(config)).toThrow(
      'VISION_API_URL and VISION_MODEL must be set together'
    );
  }
);
