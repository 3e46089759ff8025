import type { GlossaryEntry } from '../lexicon/GlossaryEntry';
import type { Span } from '../lexicon/spans';

export type MatchKind = 'exact' | 'inflected' | 'borrowed' | 'corrected';

export interface Match extends Span {
  entry: GlossaryEntry;
  kind: MatchKind;
}
