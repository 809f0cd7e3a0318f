import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import en from './en.json';
import es from './es.json';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const placeholdersByKey = (strings) =>
  Object.fromEntries(flatten(strings).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));

/** Every dotted literal in the app's source, with `${…}` standing for one part of a key. */
function keyPatternsInSource() {
  const folder = new URL('..', import.meta.url);
  const source = readdirSync(folder, { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(new URL(path, folder), 'utf8'))
    .join('\n');
  const literals = source.match(/(?<=['"`])\w+\.(?:[\w.]|\$\{[^}]*\})+(?=['"`])/g);
  return [...new Set(literals)].map(
    (literal) => new RegExp(`^${literal.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );
}

test('both languages have the same strings, with the same placeholders', () => {
  expect(placeholdersByKey(es)).toEqual(placeholdersByKey(en));
});

test('every string is used', () => {
  const patterns = keyPatternsInSource();
  const keys = flatten(en).map(([key]) => key.replace(/_(zero|one|other)$/, ''));
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
