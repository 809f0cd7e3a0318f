/** As Excel shortens them in English, Spanish, Dutch, German and French. */
const MONTHS = [
  'jan|janv|ene',
  'feb|f[eé]vr',
  'mar|mars|mrt|mrz|mär',
  'apr|abr|avr',
  'may|mei|mai',
  'jun|juin',
  'jul|juil',
  'aug|ago|ao[uû]t',
  'sep|sept',
  'oct|okt',
  'nov',
  'd[eé]c|dic|dez',
].map((names) => new RegExp(`^(?:${names})$`, 'i'));

function numbersOfDate(text: string): number[] | undefined {
  const numeric =
    /^(\d\d?)[/.-](\d\d?)[/.-](?:20)?[2-9]\d$/.exec(text) ??
    /^20\d\d-(\d\d)-(\d\d)(?:[ T]00:00.*)?$/.exec(text);
  if (numeric) return numeric.slice(1).map(Number);

  const [, before, name = '', after] =
    /^(?:(\d\d?)\.?[- ])?(\p{L}{3,4})\.?(?:[- ](\d{1,4}))?$/u.exec(text) ?? [];
  const month = MONTHS.findIndex((pattern) => pattern.test(name)) + 1;
  const other = before ?? after;
  return month > 0 && other ? [month, Number(other)] : undefined;
}

/** Excel turns the size `10-12` into `12-Oct`. Gives the range that was most likely typed. */
export function rangeBehindDate(text: string): string | undefined {
  const numbers = numbersOfDate(text)?.sort((a, b) => a - b);
  return numbers && Math.min(...numbers) <= 12 ? numbers.join('/') : undefined;
}
