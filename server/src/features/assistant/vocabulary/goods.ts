import { anyOf, formList, phraseList, wordList } from './lists';

export const colours = wordList(`
  black white red blue green yellow pink purple orange brown grey ash gold golden silver navy
  wine burgundy maroon beige nude tan peach lilac teal champagne ivory khaki olive mint coral
  emerald turquoise blonde bronze mustard magenta fuchsia charcoal indigo multicolour
`);

export const materials = wordList(`
  cotton silk satin linen wool cashmere rayon polyester nylon chiffon crepe velvet denim lace
  leather cowhide suede canvas rubber plastic steel stainless metal iron aluminium brass copper
  wood wooden mahogany oak teak plywood mdf bamboo glass ceramic porcelain clay marble granite
  silicone acrylic foam fibre microfibre fleece jersey spandex mesh brocade damask organza tulle
  raffia straw rattan cane jute paper vinyl pvc synthetic human kanekalon sterling plated soy
  beeswax wax ankara adire resin alloy titanium hardwood iroko pine walnut cedar obeche ebony birch chrome zinc enamel
  melamine terracotta stoneware concrete latex lycra viscose twill tweed corduroy taffeta sequin poplin voile
  atiku oke cardboard kraft hide goatskin calfskin snakeskin sisal wicker crystal bead beads
`);

/** They make another model of a thing: an iPhone 13 Pro is not an iPhone 13. */
export const editions = wordList('pro max plus ultra mini lite');

/** Words that tell an item from its siblings but name no thing. */
export const descriptors = new Set([
  ...colours,
  ...editions,
  ...wordList(`
    small medium large xs xl xl2 xl3 xl4 xl5 jumbo regular standard basic premium deluxe classic
    long short full complete half single double king queen family plain kid adult men women boy girl unisex dark
    smaller smallest bigger biggest larger largest shorter shortest longer longest
  `),
]);

/** What things are made of or taste of. A store with Coconut Oil sells no coconuts. */
export const stuffs = new Set([
  ...materials,
  ...wordList(`
    gold silver diamond pearl coconut chocolate vanilla strawberry banana pineapple mango lemon
    carrot ginger turmeric honey milk coffee tea sugar pepper tomato onion avocado palm shea
    fuel petrol diesel gas water dollar cash money land house
  `),
]);

/** Words for whole kinds of goods, with the things that they cover. */
export const kinds = formList(`
  drink: zobo chapman juice smoothie kunu soda malt cocktail mocktail lemonade milkshake fura coke fanta,
  snack: pie doughnut chinchin chin puff samosa cookie popcorn kuli,
  swallow: amala eba fufu semo tuwo,
  soup: egusi ogbono afang oha banga edikang efo nsala gbegiri, meat: beef mutton pork shaki gizzard,
  nut: walnut almond cashew hazelnut pecan,
  fish: titus croaker catfish tilapia mackerel panla stockfish,
  fruit: watermelon pawpaw grapes apple, vegetable: ugu spinach cabbage lettuce waterleaf,
  plant: aloe cactus monstera pothos succulent fern bonsai seedling, flower: bouquet orchid,
  shoe: sneaker loafer brogue heel boot oxford mule moccasin,
  bag: backpack clutch tote purse duffel satchel briefcase,
  jewellery: necklace earring bracelet anklet bangle pendant,
  fabric: ankara adire brocade chiffon crepe atiku kente,
  hair: braids cornrows wig, perfume: oud mist attar,
  book: novel textbook workbook dictionary, game: chess ludo scrabble monopoly, toy: doll puzzle teddy,
  phone: iphone galaxy tecno infinix redmi smartphone,
  laptop: macbook elitebook thinkpad latitude probook chromebook
`);

/** Real words that the English word list lacks, and so are not typing slips. */
export const localWords = wordList(`
  akara ankara adire agbada abaya abacha akpu amala asun ayamase banga boli boubou buba dashiki
  eba edikang efo egusi ewa ewedu fila fufu fura garri gbegiri gele iro iru isiewu jalabiya
  jollof kaftan kente kilishi kuli kunu masa nkwobi ofada ofe ogbono ogi ogiri oha okpa okrika
  afang ponmo semo shaki shawarma sokoto suya tuwo ugba ugu ukwa uziza zobo indomie
  sunday monday tuesday wednesday thursday friday saturday sundays saturdays
`);

export const places = `lagos|abuja|kano|ibadan|port harcourt|benin|kaduna|enugu|aba|onitsha|jos|ilorin|abeokuta|
  owerri|warri|calabar|uyo|asaba|awka|akure|osogbo|ado ekiti|lokoja|minna|makurdi|bauchi|gombe|
  yola|maiduguri|sokoto|katsina|zaria|umuahia|abakaliki|yenagoa|lafia|ogun|oyo|osun|ondo|edo|
  delta|rivers|anambra|imo|abia|kwara|nigeria|naija`;

/** Words that choose among an item's siblings, under the way that they choose. */
export const comparisons = formList(`
  smallest: small smaller smallest short shorter shortest,
  largest: big bigger biggest large larger largest long longer longest,
  plain: plain ordinary regular basic standard, adult: adult adults, cheaper: cheaper, other: other
`);

/** Words that end a name without changing what it is: a Duvet Set is a duvet. */
export const nameTails = wordList(`
  set kit combo package platter collection edition special supreme original air style design
  size new fresh dry deep wash washing cleaning laundry ironing hire rental only meal
  wings laps thighs drumsticks fillet fillets chunks
`);

/** Goods and work that buyers ask for by style or subject: "palazzo", "deep tissue". */
export const knownByStyle = wordList(`
  gown suit shirt top trouser jeans skirt jacket shorts hoodie kaftan wear outfit fabric material lace wrapper
  shoe sneaker boot sandal slipper heel sunglasses earring necklace bracelet sofa cocktail bouquet
  wig hair braids twist locs weave haircut makeup facial massage therapy session
  coaching preparation consultation registration filing processing writing rewrite drafting review audit report
  development management printing subscription membership
`);

/** Goods that buyers ask for by a word that no dictionary has: "cerave", "basmati". */
export const knownByMake = wordList(`
  serum cream lotion cleanser soap gel oil spray balm scrub perfume watch phone laptop
  shampoo conditioner relaxer moisturiser sunscreen deodorant lipstick foundation toothpaste detergent antiseptic bleach insecticide diaper
  rice beans flour noodles spaghetti pasta cereal oats custard bread biscuit cube soup stew sauce paste fish sardine
  milk yoghurt margarine mayonnaise drink beverage juice malt wine tea coffee cap
`);

/** Names whose first word means the whole, beside those that `kinds` gives. */
export const varieties = phraseList(`
  (jollof|ofada) rice, (ewedu|okazi|uziza) soup, ayamase (sauce|stew), (ugu|uziza) lea(f|ves), (egusi|ogbono) seeds?,
  (suya|asun|kilishi) meat, (fufu|eba|amala|semo|tuwo|yam|moi|okpa) wraps?, ewa beans, yaji (spice|pepper), (velvet|forest|sponge) cakes?, sourdough (bread|loaf),
  (suya|asun|abacha|nkwobi|chops|parfait|salad) (bowl|cup|tray|box), control gel, (emulsion|gloss) paint,
  (agbada|abaya|boubou|buba|dashiki|jalabiya|kaftan) (gown|dress|top|shirt|suit|wear|outfit), fila cap, gele (head)?tie,
  ${anyOf(
    materials,
  )} (fabric|material|print), (crossbody|sling) bag, teddy bear, wipers? blades?, chapman cocktail,
  (starter|grower|finisher) (feed|mash), (photochromic|bifocal|contacts?) lens(es)?,
  (renewal|application|registration) (support|assistance|guidance|service),
  (jamb|waec|neco|ielts|toefl|gre|sat|ican) (class|classes|lessons?|course|questions)
`);

/** They turn the next word into another thing: a toy car, a hot dog, ice cream. */
export const namesakeWords = wordList('toy dummy artificial replica hot ice');
