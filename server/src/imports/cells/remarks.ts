import { fold } from '@stockbed/domain';
import { isFullPlantName } from './names';

const TOTAL_WORDS =
  '(?:grand |sub[ -]?)?tota(?:ls?|al|les|ux)|(?:gesamt|zwischen)?summe|gesamt|suma|ue?bertrag|(?:carried|brought) forward';
const TOTAL = new RegExp(`^\\W*(?:${TOTAL_WORDS})\\b|\\b(?:${TOTAL_WORDS})\\W*$|^sum\\W*$`);

const CONTACT_OR_DATE = /@|www\.|https?:|\d{3}\W{1,2}\d{3}\W\d{4}|\b20\d\d\b/;
const SMALL_PRINT =
  /^\*|^sep=|\b(prices?|subject to|please|call|terms|orders?|delivery|availab\w+|page \d+|notes?|thank|nursery|wholesale|continued|end of|precios|prijzen|preise|prix|vat|btw|mwst)\b/;

export const isTotal = (text: string) => TOTAL.test(fold(text));

export const isNote = (text: string) =>
  (CONTACT_OR_DATE.test(text) || SMALL_PRINT.test(fold(text))) && !isFullPlantName(text);

export const isUpperCase = (text: string) => /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
