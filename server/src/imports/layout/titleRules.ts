import type { ColumnRole } from '@stockbed/domain';

export interface TitleMeaning {
  /** A `name` or `description` may be either name, a code or notes: its cells decide. */
  kind: ColumnRole | 'name' | 'description';
  /** Among columns of one kind, the lowest rank is read. */
  rank: number;
}

/** A title that has one of these words anywhere in it. */
const having = (kind: TitleMeaning['kind'], rank: number, ...words: string[]) => ({
  meaning: { kind, rank },
  pattern: new RegExp(`(?:^| )(?:${words.join('|')})(?: |$)`),
});

/** A title that is one of these and nothing more. */
const being = (kind: TitleMeaning['kind'], rank: number, ...titles: string[]) => ({
  meaning: { kind, rank },
  pattern: new RegExp(`^(?:${titles.join('|')})$`),
});

export const PRICE = '\\w*prices?|pricing|precios?|\\w*prijs|prijzen|\\w*preise?|prix|tarif|cena';
export const AVAILABLE =
  'avail\\w*|avl|avbl|sale?able|sellable|dispo?|disponib\\w*|beschikba\\w*|leverbaar|verfu\\w*bar\\w*|lieferbar|dostepn\\w*';
export const QUANTITY = 'qty|qnty|qte|quant?|quantit\\w*|cantidad|cant|aantal|menge|anzahl|ilosc';
export const STOCK =
  'stock|inventory|inv|count|units|pcs|existencias|unidades|uds|voorraad|stuks|stk';
export const UNSOLD = 'free|remaining|left|unsold|vrije?|freier|frei|libres?';
const WITH_TAX = 'in[ck]l?\\w* (vat|gst|tax|btw|mwst)|con iva|ttc';
const ITEM =
  '(plant(s|as?|es?|en)?|items?|product(o?s)?|producto|produit|articles?|articulo|artikel|art|part|material|crop|stock|pflanzen?|roslin[ay])';
const NAME = '(names?|nombre|naam|nom|nazwa|title)';
const LATIN =
  '(botani\\w+|latin|latijnse|lateinischer?|lacinska|scientifi\\w+|cientifico|wetenschappelijke|bot|sci)';
const COMMON =
  '(common|comun|vulgar|commun|vernacul\\w+|english|deutscher|nederlandse|francais|polska)';
const VARIETY =
  '(species|variety|varieties|var|cultivar|cv|especie|variedad|soort|ras|art|sorte|espece|variete|gatunek|odmiana)';
const DESCRIPTION =
  '(desc|descr|descrip\\w+|omschrijving|\\w*bezeichnung|beschreibung|designation|libelle)';
const AND_SIZE = '(( and)? size)?';
const LATER =
  '(spring|summer|fall|autumn|winter|week|wk|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?|20\\d\\d)';

/** From this rank on, a quantity is that of a week or season to come. */
export const LATER_STOCK_RANK = 4;

/** Titles in English, Spanish, Dutch, German, French and Polish. The first rule that fits decides. */
export const TITLE_RULES = [
  having('stamp', 0, 'stockbed check|control de stockbed'),
  being('listingId', 0, '(stockbed|listing) id'),
  having('botanicalName', 0, `${LATIN} ?(plant )?(${NAME}|${DESCRIPTION})`, `${NAME} ${LATIN}`),
  being('botanicalName', 0, `${LATIN}( common( name)?)?${AND_SIZE}|taxon`),
  having('botanicalName', 1, 'genus|genero|geslacht|gattung|genre'),
  having('commonName', 0, `${COMMON} ?${NAME}`, `${NAME} ${COMMON}`, '^common$'),

  having(
    'ignore',
    0,
    '(total|ext\\w*) (price|cost)|line total|subtotal|^total$',
    '(per|je|pro|por|par) (100|1 ?000|hundred|thousand|m)',
  ),
  having('unitPrice', 3, `(${PRICE}) (per )?(tray|flat|case|bundle)|retail|msrp|rrp|pvp`),
  having('unitPrice', 2, `(${PRICE}|trade) (${WITH_TAX})|brutto\\w*`),
  having('unitPrice', 2, '(tray|flat|case|bundle|sale|special|promo|old|volume|bulk) price'),
  having(
    'unitPrice',
    0,
    `(wholesale|whsl|whls|mayorista|mayoreo)(?! (${AVAILABLE}|${QUANTITY}))|(trade|net) price`,
  ),
  having('unitPrice', 1, PRICE),
  being(
    'unitPrice',
    1,
    '(unit |per )?([$€£]|usd|euro?|gbp|each|ea|rate|trade)( (per )?(each|ea|stuc?k|stk?))?',
    'pu( ht)?',
  ),
  having('unitPrice', 4, 'cost|coste|costo'),

  having('lowStockThreshold', 0, 'low stock|threshold|umbral|reorder (point|level)|min\\w* stock'),
  having('notes', 0, 'notes?|comments?|remarks?|notas?|comentarios?|observa\\w+|remarques?'),
  having('notes', 0, 'opmerking\\w*|bemerkung\\w*|uwagi'),
  having('quantity', 0, 'avail\\w* (to|for) order'),
  having('reserved', 0, 'on (sales )?order|on hold|reserv\\w+|committed|allocated|booked'),
  being('reserved', 1, '(qty )?sold|gereserveerd|verkocht|vendid[oa]s?'),
  having('ignore', 0, 'futur[eoa]|proxim[oa]s?|next|(up|in)?coming|forecast|projected|expected'),
  having('ignore', 0, 'production|potted|planted|sown|dead|lost|not|unavailable|po|purchase\\w*'),
  having('ignore', 0, 'orders?|ordered|requested|wanted|pedido|bestel\\w*|commande'),
  having('ignore', 0, 'date|when|eta|fecha|datum|mature|moq|minimum|min (qty|quantity)'),
  having('ignore', 0, '(?<!option (\\d )?)value|discount|descuento|weight|status|estado|currency'),
  having('ignore', 0, 'zones?|hardiness|spacing|colou?r|photos?|pictures?|images?|foto|link|url'),
  having('ignore', 0, 'handle|phone|fax|e ?mail|customer|supplier|vendor|year|page|lot|batch'),
  having('ignore', 0, 'per (tray|flat|pallet|rack|shelf|case|box|layer|trolley)'),
  having('ignore', 0, '(pack|case|tray) (qty|quantity|count)'),

  having(
    'quantity',
    LATER_STOCK_RANK,
    `^(?=.*\\b(${AVAILABLE}|${QUANTITY}|ready)\\b)(?!.*(this|now|as of)).*\\b${LATER}`,
  ),
  having('quantity', 1, `(trays?|flats?) (${AVAILABLE})|(${AVAILABLE}) (trays|flats)`),
  having('quantity', 0, AVAILABLE, 'ready now|for sale'),
  being('quantity', 0, `((${QUANTITY}|${STOCK}|#) )?(${UNSOLD})( (${QUANTITY}|${STOCK}))?`),
  having('onHand', 2, 'on ?hand|qoh|physical|total (qty|quantity|stock)'),
  being('quantity', 1, `(current |in |plant )?(${QUANTITY}|${STOCK})( level| in stock| ready)?`),
  being('quantity', 1, 'current( #)?|(# )?ready|now|\\w*bestand|stue?ck\\w*'),
  having('quantity', 3, QUANTITY, 'in stock|(#|no|number) of plants'),

  having('barcode', 0, 'bar ?code?|upc|ean|gtin|codigo de barras|code barres?'),
  having('sku', 0, 'sku'),
  being(
    'sku',
    1,
    `((${ITEM}|cat|catalog\\w*) ?)?(code?|codigo|kod|ref|referen\\w+)( de)?( ${ITEM})?`,
  ),
  being('sku', 1, `(${ITEM}|cat|catalog\\w*) ?(#|no|nr|num|number|nummer|id)`),
  being('sku', 2, 'id'),
  being('variety', 0, `${VARIETY}(( and| or)? ${VARIETY})?( name)?`),
  being(
    'name',
    0,
    `((${ITEM}|full|tree) ?)?(${NAME}|${VARIETY})( de( la)?)?( ${ITEM})?${AND_SIZE}`,
  ),
  being('name', 0, `${ITEM}( and size)?`),
  being('description', 0, `((${ITEM}|${NAME}|sales) )?${DESCRIPTION}${AND_SIZE}`),

  having('size', 0, '(height|ht) .*(cal\\w*|spread|width)|(cal\\w*|cont\\w*|pot) .*(height|ht)'),
  having('caliperMm', 0, 'call?iper|cal|calibre mm|trunk diameter'),
  having('grade', 0, 'girth|circ[uo][mn]ference|calibre|perimetro|\\w*omtrek|\\w*umfang|stu|obwod'),
  having('containerSize', 0, 'containers?|cont|ctr|pots?|potsize|root|gal(lons?)?|litres?'),
  having('containerSize', 0, 'contenedor|maceta|envase|potmaat|topf\\w*|conten(eur|ant)|litrage'),
  having('containerSize', 0, 'pojemnik\\w*|donic\\w+'),
  having('heightCm', 0, 'height|ht|hgt|altura|\\w*hoogte|hoe?he|hauteur|wysokosc'),
  having('spreadCm', 0, 'spread|width|anchura|ancho|breedte|breite|largeur'),
  having('size', 0, 'sizes?|sz|specs?|specifications?|tamano|talla|medidas?|formato|presentacion'),
  having('size', 0, 'maat|groe?sse|taille|rozmiar|wielkosc'),
  being('grade', 0, 'grade|(plant )?form[ae]?|vorm|qualit\\w+|calidad|kwaliteit|clasificacion'),
  being('category', 0, `(${ITEM} )?(categor\\w+|cat|kategorie)`),
  being('category', 1, `(${ITEM} )?(type|tipo|class|group|grupo|groep|gruppe)`),
  being(
    'bed',
    0,
    '(beds?|block|bay|bin|row|bench|(green)?house|tunnel|section)( #| no| location)?',
  ),
  being('bed', 0, 'bancal|cama|vak|beet|quartier|planche'),
  being('location', 0, '((nursery|stock|growing) )?(locations?|loc|site|farm|yard)( name| id)?'),
  being('location', 1, 'nursery|field|branch|warehouse|ubicacion|finca|vivero|sede|locatie'),
  being('location', 1, 'standort|emplacement|lieu'),
  being('quantity', 5, 'amount|number', `(week of |\\d\\d? )?${LATER}( \\d+){0,2}`),
];
