import { fold, type ColumnRole, type LengthUnit } from '@stockbed/domain';
import { isOnlySize } from '../cells/names';

export interface TitleMeaning {
  /** A `name` or `description` may be either name, a code or notes: its cells decide. */
  kind: ColumnRole | 'name' | 'description';
  /** Among columns of one kind, the lowest rank is read. */
  rank: number;
}

const anywhere = (words: string) => new RegExp(`(?:^| )(?:${words})(?: |$)`);
const exactly = (words: string) => new RegExp(`^(?:${words})$`);

const PRICE = '\\w*prices?|pricing|precios?|\\w*prijs|prijzen|\\w*preise?|prix|tarif';
const AVAILABLE =
  'avail\\w*|avl|avbl|sale?able|sellable|disp|dispo|disponib\\w*|beschikba\\w*|leverbaar|verfu\\w*bar\\w*|lieferbar';
const QUANTITY = 'qty|qnty|qte|quan|quant|quantit\\w*|cantidad|cant|aantal|menge|anzahl';
const ITEM =
  'plants?|items?|products?|articles?|art|part|material|crop|stock|plantas?|productos?|articulo|planten|artikel|pflanzen?|plantes?|produit';
const NAME = 'names?|nombre|naam|nom';
const DESCRIPTION = 'desc\\w*|omschrijving|\\w*bezeichnung|beschreibung|designation|libelle';
const LATER =
  'spring|summer|fall|autumn|winter|week|wk|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?|20\\d\\d';

/** Titles in English, Spanish, Dutch, German and French. The first rule that fits decides. */
const RULES: [TitleMeaning['kind'], RegExp, number?][] = [
  ['stamp', anywhere('stockbed check|control de stockbed')],
  ['listingId', exactly('(stockbed|listing) id')],
  ['lowStockThreshold', anywhere('low stock|threshold|umbral|reorder (point|level)|min\\w* stock')],
  [
    'notes',
    anywhere(
      'notes?|comments?|remarks?|notas?|comentarios?|observa\\w+|opmerking\\w*|bemerkung\\w*|remarques?',
    ),
  ],
  [
    'reserved',
    anywhere(
      'on (sales )?order|on hold|reserv\\w+|committed|allocated|booked|gereserveerd|verkocht|vendid[oa]s?',
    ),
  ],
  ['reserved', exactly('(qty )?sold'), 1],
  [
    'ignore',
    anywhere(
      'future|next|coming|upcoming|incoming|forecast|projected|expected|production|not|unavailable|futur[oa]|proxim[oa]s?',
    ),
  ],
  [
    'ignore',
    anywhere(
      'orders?|ordered|pedido|bestel\\w*|commande|date|when|eta|fecha|datum|mature|moq|minimum|min (qty|quantity)',
    ),
  ],
  [
    'ignore',
    anywhere(
      '(total|ext\\w*) (price|cost)|line total|subtotal|value|discount|descuento|weight|status|estado|currency',
    ),
  ],
  [
    'ignore',
    anywhere(
      'zones?|hardiness|colou?r|photos?|pictures?|images?|foto|link|url|phone|fax|e ?mail|customer|supplier|vendor',
    ),
  ],
  ['barcode', anywhere('bar ?code|upc|ean ?\\d*|gtin|codigo de barras|code barres?')],
  ['unitPrice', anywhere('retail|msrp|rrp|pvp'), 2],
  ['unitPrice', anywhere('wholesale|whsl|whls|mayorista|mayoreo|(trade|net) price')],
  ['unitPrice', anywhere(PRICE), 1],
  [
    'unitPrice',
    exactly('(unit |per )?([$€£]|usd|eur|euro|gbp|each|ea|rate|trade)( each| ea)?|pu( ht)?'),
    1,
  ],
  ['unitPrice', anywhere('cost|coste?o?'), 3],
  [
    'ignore',
    anywhere(
      'per (tray|flat|pallet|rack|shelf|case|box|layer|trolley)|(pack|case|tray) (qty|quantity|count)',
    ),
  ],
  [
    'quantity',
    new RegExp(
      `(?=.*\\b(?:${AVAILABLE}|${QUANTITY}|ready)\\b)(?!.*\\b(?:this|now|as of)\\b).*\\b(?:${LATER})\\b`,
    ),
    3,
  ],
  ['quantity', anywhere(`${AVAILABLE}|ready now|free stock|for sale`)],
  ['onHand', anywhere('on ?hand|qoh|physical|total (qty|quantity|stock)'), 2],
  ['quantity', anywhere(`${QUANTITY}|in stock`), 1],
  [
    'quantity',
    exactly(
      'current( #| stock| inventory| count)?|stock( level)?|inventory|inv|count|ready|now|units|pcs|existencias|unidades|uds|voorraad|stuks|\\w*bestand|stu\\w?ck\\w*|stk',
    ),
    1,
  ],
  ['sku', anywhere('sku')],
  [
    'sku',
    exactly(
      `((${ITEM}|cat|catalog\\w*) ?)?(code|codigo|cod|ref|referen\\w+)( de)?( (${ITEM}))?|(${ITEM}|cat|catalog\\w*) ?(#|no|nr|num|number|nummer|id)`,
    ),
    1,
  ],
  ['sku', exactly('id'), 2],
  [
    'botanicalName',
    anywhere(
      'botani\\w+|latin\\w*|latijnse|lateinischer?|scientifi\\w+|cientifico|wetenschappelijke|taxon|(bot|sci) name',
    ),
  ],
  ['botanicalName', anywhere('genus|genero|geslacht|gattung|genre'), 1],
  [
    'commonName',
    anywhere(
      'common\\w*|comun|vulgar|commun|vernacul\\w+|(english|deutscher) name|nederlandse naam|nom francais',
    ),
  ],
  [
    'variety',
    exactly(
      '((species|variety|varieties|var|cultivar|cv|especie|variedad|soort|ras|art|sorte|espece|variete|name|and|or) ?)+(?<!^name)',
    ),
  ],
  [
    'name',
    exactly(
      `((${ITEM}|full|variety) ?)?(${NAME}|variety)( de( la)?)?( (${ITEM}))?(( and)? size)?|(${ITEM})(( and)? size)?`,
    ),
  ],
  ['description', exactly(`((${ITEM}|sales) )?(${DESCRIPTION})(( and)? size)?`)],
  [
    'size',
    /\b(height|ht)\b.*\b(cal\w*|spread|width)\b|\b(cal\w*|cont\w*|pot|size(?= or))\b.*\b(height|ht)\b/,
  ],
  ['caliperMm', anywhere('call?iper|cal|calibre mm|trunk diameter')],
  [
    'grade',
    anywhere('girth|circumference|calibre|perimetro|\\w*omtrek|\\w*umfang|stu|circonference'),
  ],
  [
    'containerSize',
    anywhere(
      'containers?|cont|ctr|pots?|potsize|potmaat|root( form| type)?|gal(lons?)?|litres?|contenedor|maceta|envase|topf\\w*|conteneur|contenant|litrage',
    ),
  ],
  ['heightCm', anywhere('height|ht|hgt|altura|\\w*hoogte|hoe?he|hauteur')],
  ['spreadCm', anywhere('spread|width|anchura|ancho|breedte|breite|largeur')],
  [
    'size',
    anywhere(
      'sizes?|sz|specs?|specifications?|tamano|talla|medidas?|formato|presentacion|maat|groe?sse|taille',
    ),
  ],
  [
    'grade',
    exactly(
      'grade|(plant )?form|quality|clasificacion|forma|calidad|kwaliteit|vorm|qualitat|qualite|forme',
    ),
  ],
  [
    'category',
    exactly(`((${ITEM}) )?(categor\\w+|cat|type|group|class|tipo|grupo|groep|kategorie|gruppe)`),
  ],
  [
    'bed',
    exactly(
      '(beds?|block|bay|bin|row|bench|house|greenhouse|tunnel|section|bancal|cama|vak|beet|quartier|planche)( #| no| location)?',
    ),
  ],
  [
    'location',
    exactly(
      '((nursery|stock|growing) )?(locations?|loc|site|farm|yard|nursery|field|branch|warehouse|ubicacion|finca|vivero|sede|locatie|standort|emplacement|lieu)( name)?',
    ),
  ],
  ['quantity', exactly(`amount|number|((${LATER}|of|\\d\\d?) ?)*(${LATER})( \\d\\d?)?`), 4],
];

const LONGEST_TITLE = 60;

/** A title as lower-case words, so that `Qty.`, `QTY` and `unitPrice` need no rules of their own. */
export const titleWords = (title: string) =>
  fold(title.replace(/(\p{Ll}{2})(\p{Lu})(?=\p{Ll}{2}|[dm]$)/gu, '$1 $2'))
    .replace('ß', 'ss')
    .replace(/[#$€£]/g, ' $& ')
    .replace(/[^a-z\d#$€£]+/g, ' ')
    .trim();

export function meaningOfTitle(title: string): TitleMeaning | undefined {
  if (title.length > LONGEST_TITLE || !/[\p{L}$€£]/u.test(title)) return undefined;
  const words = titleWords(title);
  const rule = RULES.find(([, pattern]) => pattern.test(words));
  return rule && { kind: rule[0], rank: rule[2] ?? 0 };
}

const STOCK_WORDS = new RegExp(
  `\\b(?:${PRICE}|${AVAILABLE}|${QUANTITY}|stock|each|wholesale)\\b\\.?|[$€£()]`,
  'gi',
);

/** The size that a title such as `5 gallon` or `#3 price` stands for. */
export function sizeInTitle(title: string): string | undefined {
  const size = title.replace(STOCK_WORDS, '').replace(/^[\s:–-]+|[\s:–-]+$/g, '');
  const namesKindOfSize = /^(gal|gallon|trays?|packs?|cells?)\.?$/i.test(size);
  return !namesKindOfSize && isOnlySize(size) ? size : undefined;
}

const UNITS: [LengthUnit, RegExp][] = [
  ['cm', anywhere('cm')],
  ['mm', anywhere('mm')],
  ['m', anywhere('m|met(er|re|ro)s?')],
  ['ft', anywhere('ft|feet|pies')],
  ['in', anywhere('in|inch(es)?|pulgadas')],
];

export function unitInTitle(title: string): LengthUnit | undefined {
  const words = titleWords(title.replace(/["”]/, ' in').replace(/['’]\)?$/, ' ft'));
  return UNITS.find(([, pattern]) => pattern.test(words))?.[0];
}
