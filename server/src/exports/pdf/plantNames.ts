import { fold, type Listing } from '@stockbed/domain';
import { botanical, plain, type Paragraph, type TextStyle } from './text';

/** The trade buys by botanical name, so it leads. The common name follows if it adds anything. */
export function plantNames(
  { botanicalName, commonName }: Listing,
  lead: TextStyle,
  second: TextStyle,
): Paragraph[] {
  if (!botanicalName) return [plain(commonName, lead)];
  const repeats = fold(commonName) === fold(botanicalName);
  return [botanical(botanicalName, lead), plain(repeats ? null : commonName, second)];
}
