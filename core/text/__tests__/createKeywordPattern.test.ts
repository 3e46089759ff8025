import { createKeywordPattern } from '../createKeywordPattern';

describe('createKeywordPattern', () => {
  it('matches a short keyword beside digits', () => {
    expect('was4.99').toMatch(createKeywordPattern(['was']));
  });

  it('does not match a short keyword inside a word', () => {
    expect('wasabi').not.toMatch(createKeywordPattern(['was']));
  });

  it('matches a phrase whose spaces are missing', () => {
    expect('leprixaukilo').toMatch(createKeywordPattern(['prix au kilo']));
  });

  it('matches a CJK keyword inside a word', () => {
    expect('税込価格').toMatch(createKeywordPattern(['税込']));
  });

  it('folds the keywords', () => {
    expect('jamforpris').toMatch(createKeywordPattern(['Jämförpris']));
  });

  it('matches punctuation literally', () => {
    expect('mxn').not.toMatch(createKeywordPattern(['m.n']));
  });
});
