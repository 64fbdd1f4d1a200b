import {splitWords} from '@postnook/domain/text/normalize';
import {distance} from 'fastest-levenshtein';

const RETAILER_NAMES = (
  'Abercrombie & Fitch,Ace Hardware,Adidas,Aerie,AliExpress,Allbirds,Amazon,American Eagle,Ann Taylor,Anthropologie,Apple,' +
  'Argos,Aritzia,ASOS,Athleta,AutoZone,B&H Photo,Backcountry,Banana Republic,Barnes & Noble,Bass Pro Shops,' +
  "Bath & Body Works,Bed Bath & Beyond,Belk,Best Buy,Bloomingdale's,Blue Apron,Bombas,Boohoo,Boots,Brooklinen,Cabela's," +
  "Canadian Tire,Carhartt,Carter's,Chewy,Columbia Sportswear,Converse,Costco,Crate & Barrel,Crocs,Currys,CVS,Decathlon," +
  "Dell,Dick's Sporting Goods,Dillard's,DSW,Dyson,eBay,Etsy,Everlane,Fanatics,Fashion Nova,Foot Locker,Forever 21," +
  'Free People,GameStop,Gap,Glossier,GNC,Grainger,Gymshark,H&M,HelloFresh,Hobby Lobby,Hollister,Home Depot,Hot Topic,HP,' +
  "HSN,Hudson's Bay,iHerb,IKEA,Indigo,J.Crew,JCPenney,John Lewis,Kmart,Kohl's,Kroger,L.L.Bean,Lands' End,LEGO,Lenovo," +
  "Levi's,Lowe's,Lululemon,Macy's,Madewell,Marks & Spencer,Meijer,Menards,Michaels,Neiman Marcus,New Balance,Newegg," +
  'Nike,Nordstrom,Nordstrom Rack,Office Depot,Old Navy,Overstock,PacSun,Patagonia,Petco,PetSmart,Poshmark,Pottery Barn,' +
  "Puma,Quill,Quince,QVC,REI,Revolve,Saks Fifth Avenue,Sam's Club,Samsung,Sears,Sephora,Shein,Shutterfly,Skechers," +
  'Staples,Stitch Fix,StockX,Sweetwater,Target,Temu,Tesco,The North Face,ThredUp,ThriftBooks,Thrive Market,TikTok Shop,' +
  "TJ Maxx,Tractor Supply,Uline,Ulta Beauty,Under Armour,Uniqlo,Urban Outfitters,Vans,Victoria's Secret,Vistaprint," +
  'Walgreens,Walmart,Warby Parker,Wayfair,West Elm,Williams Sonoma,Zalando,Zappos,Zara'
).split(',');

/** What a retailer adds to its brand in a return address. A person or another company adds anything else. */
const FACILITY_SUFFIX =
  /^(com|ca|couk|inc|llc|ltd|corp|co|usa?|stores?|online|direct|retail|returns?|ful+fil+ment|distribution|warehouse|services?|shipping|logistics|cent(er|re)|ctr|dept|department|[dfr]c|\do?)*$/;
const DISTINCT_FACILITY_SUFFIX = /(\.com|\s(returns|ful+fil+ment|[df]c ?\d+))\b.*$/i;
const MIN_FUZZY_LENGTH = 7;

const compactName = (name: string) => splitWords(name).join('').replace(/^the/, '');

const RETAILERS = RETAILER_NAMES.map(name => ({name, brand: compactName(name)}));

/** A slip of one letter passes in a long brand, or in one that a facility's wording confirms. */
function isBrandOf(text: string, brand: string): boolean {
  return [brand.length, brand.length - 1, brand.length + 1].some(length => {
    const suffix = text.slice(length);
    const maxDistance = brand.length >= MIN_FUZZY_LENGTH || (suffix.length >= 4 && brand.length >= 4) ? 1 : 0;
    return FACILITY_SUFFIX.test(suffix) && distance(text.slice(0, length).replaceAll('0', 'o'), brand) <= maxDistance;
  });
}

/** Returns the brand of a well-known retailer from a line of its return address: "Target" for "TARGET DC 58". */
export function findRetailer(text: string): string | null {
  const compact = compactName(text);
  return RETAILERS.findLast(({brand}) => isBrandOf(compact, brand))?.name ?? null;
}

/** Returns the brand of any sender that is worded as a retailer's warehouse: "Acme" for "Acme Returns". */
export function inferRetailer(text: string): string | null {
  return (DISTINCT_FACILITY_SUFFIX.test(text) && text.replace(DISTINCT_FACILITY_SUFFIX, '').trim()) || null;
}
