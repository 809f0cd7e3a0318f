import { INCH } from './measures';

const AMOUNT = String.raw`(?:\d{1,4}(?:[.,]\d\d?)?|\.\d+|1/2|½)`;
const VESSEL = String.raw`(?:pots?|cont(?:ainer)?|cans?|box(?:ed)?|bx|(?:grow |root )?bags?|tubs?|deco|hb|(?:hanging )?baskets?|liners?|plugs?|tubes?|air-?pot|maceta|topf)`;
const TRAY = String.raw`(?:trays?|flats?|cells?|packs?|pk|plugs?)`;
const COUNTED_TRAY = String.raw`(?:${AMOUNT}[ -]?(?:ct\.? |count )?)?${TRAY}(?: (?:of )?\d+(?![\d./'"-]))?(?: ${TRAY})?`;

const METRIC = String.raw`(?:[cdm]-?|co|clt ?|p|pb|[dlst]p|styro ?)${AMOUNT}(?: ?l)?|c ${AMOUNT}(?: ?l)?(?![-/.])|${AMOUNT}[ -]?(?:l|lts?|ltrs?|lit(?:re|er|ro)s?)`;
const ROOT_FORM = String.raw`b ?[&/+] ?b|bb|bnb|balled (?:and|&) burlapped|b/?r|bare[ -]?root(?:ed)?|w?r/?b|root[ -]?ball(?:ed)?|wire basket|w\.?b\.?|field[ -]?grown|fg|(?:draad)?kluit|m?db|mb|cepell[oó]n|ra[ií]z desnuda|motte|racines nues`;

const whole = (pattern: string) =>
  new RegExp(String.raw`(?<![\p{L}\d]|\d[.,])(?:${pattern})(?![\p{L}\d]|,\d{3})`, 'iu');

/** Pots come before root forms, since `15 gal RB` is sold by its pot. */
const CONTAINERS = [
  String.raw`(?<![-–/])(?:[1-5]\d ?cm|\d{3} ?mm) ?/ ?${AMOUNT} ?l(?:tr?)?`,
  String.raw`(?:(?:#|no\.) ?(?:sp)?${AMOUNT}(?: ?gal(?:lon)?)?|${AMOUNT} ?#|(?:${AMOUNT}[-/])?${AMOUNT}[ -]?(?:trade )?(?:(?:gal|qt|pt)s?\.?|gall?on(?:e?s)?|galón|gl?|quarts?|pints?)|${METRIC})(?: ${VESSEL})?`,
  String.raw`(?:\d ?[¼½¾]|\d[ -][13]/[24]|${AMOUNT}) ?(?:${INCH}|[cm]m)[ /-]*(?:${COUNTED_TRAY}|${VESSEL})|${AMOUNT} ?(?:box|bx)`,
  String.raw`(?<![-–/] ?)\d{2,3} ?mm(?! ?(?:[-–/]|cal|h|tall|${ROOT_FORM}))`,
  String.raw`(?:trade )?(?:(?:gal|qt|pint)\.?|gallons?|quarts?)|${COUNTED_TRAY}|\d+ ?ct|liners?|tubes?(?:tock)?`,
  String.raw`[1-9]\d ?${INCH} ?(?:wb|wire basket|(?:root ?)?ball)|${ROOT_FORM}`,
].map(whole);

const METRIC_POT = whole(METRIC);
const DUG = whole(ROOT_FORM);

/** The pot, tray or root form in a size, exactly as written, and the wording around it. */
export function splitContainer(text: string): { container?: string; rest: string } {
  for (const pattern of CONTAINERS) {
    const container = pattern.exec(text)?.[0];
    if (container) return { container, rest: text.replace(pattern, ' ') };
  }
  return { rest: text };
}

export const isMetricPot = (container: string) => METRIC_POT.test(container);

export const litresOf = (container = '') =>
  Number(/(?<=^c\D{0,3})\d+|^\d+(?= ?l)/i.exec(container)?.[0] ?? 0);

export const isRootForm = (container: string) => DUG.test(container);
