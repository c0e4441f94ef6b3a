import { colours, materials, stuffs } from './goods';
import { anyOf, phraseList } from './lists';

const wh =
  '(what|which|how many)( (is|are|be) (the|its|your))?( other| available)?( (kinds?|types?)( of)?)?';
const suiting =
  '(fit|work (with|on)|compatible with|(suitable|good|best|meant) for)';
const parts = `(topics?|subjects?|areas?|things|items|products|skills|modules|languages?|software|tools|services|
  accessories|extras|sides?|toppings|activities)`;
const span =
  '(#|one|an?|all) (seconds|minutes?|mins?|hours?|hrs?|days?|nights?|weeks?|months?|years?)';
const measure =
  '# (cm|mm|m|inch|inches|ft|feet|foot|metres?|meters?|yards?), #x#(x#)?';
const volume =
  '# (ml|cl|l|litres?|liters?|kg|g|grams?|gb|tb|mah|ah|kva|w|watts?)';

/**
 * What buyers ask about an item. A sentence of its description answers the
 * question only if it holds one of the `shownBy` phrases.
 */
export const aspects = {
  material: {
    askedBy: phraseList(`
      ${wh} (materials?|fabrics?|wood|metal|leather), (the )?(material|fabric)( of|$),
      (what|which)(?= .*made (of|from|with)), made (of|from|with)$,
      what (them|you|they) (take|use) (make|do|sew), (?<=^(is|are) .*)${anyOf(
        materials,
      )} or ${anyOf(materials)}$
    `),
    shownBy: phraseList(
      `${anyOf(
        stuffs,
      )}, ([a-z]*made|[a-z]*woven|carved|crafted|built|cut|sewn|moulded|knitted) (of|from|with), fabric, contains?, ingredients,
      oils?, butter, extract, argan, castor, jojoba, olive, aloe, neem, glycerin, charcoal, oats, wheat, millet, flour, nuts, beans`,
    ),
  },
  size: {
    askedBy: phraseList(`
      ${wh} (sizes?|lengths?|dimensions?|measurements?|width|height|volume|capacity),
      sizes, lengths, dimensions?, measurements?, capacity, (the )?(size|length|volume) of,
      ^(size|length)$, size (range|options), thickness, how (big|large|wide|tall|small|high|thick)
    `),
    shownBy: phraseList(
      `sizes?, fits?, lengths?, ${measure}, ${volume}, a[0-6]`,
    ),
  },
  colour: {
    askedBy: phraseList(
      `${wh} (colours?|shades?)( options)?, colour options, colours, (the )?colour of, ^colour$`,
    ),
    shownBy: phraseList(`${anyOf(colours)}, cream, clear, colours?, shades?`),
  },
  flavour: {
    askedBy: phraseList(`
      ${wh} (flavours?|scents?|fragrances?|notes)( options)?, flavours, scents,
      (what|how)(?= .*(smell|taste)), (smell|taste)( like)?$
    `),
    shownBy: phraseList(`
      flavours?, flavoured, scents?, scented with, unscented, notes?, lemongrass, mint, peppermint, jasmine, eucalyptus, cinnamon, caramel,
      ginger, banana, mango, pineapple, orange, coffee, cherry, berry, cedar, bergamot, smells?, tastes?, vanilla, chocolate, strawberry, velvet,
      coconut, lemon, citrus, oud, musk, amber, rose, lavender, floral, woody, fruity, sandalwood
    `),
  },
  weight: {
    askedBy: phraseList(`${wh} weight, how heavy, weight, weighs?`),
    shownBy: phraseList('# (kg|g|grams?|kilos?)'),
  },
  power: {
    askedBy: phraseList(
      `${wh} (wattage|power( rating| output)?), wattage, how powerful`,
    ),
    shownBy: phraseList('# (w|watts?|kva|kw|hp)'),
  },
  storage: {
    askedBy: phraseList(
      `(${wh}|how much) (storage|memory)( space| size| capacity)?`,
    ),
    shownBy: phraseList('# (gb|tb)'),
  },
  duration: {
    askedBy: phraseList(`
      how long(?! .*take$), (burn|run|play|running) time,
      (${wh} )?(duration|shelf life|battery life), (battery )?(lasts?|stay|keep|run|burn)( for)?$
    `),
    shownBy: phraseList(`${span}, length, # [a-z]+ long`),
  },
  timeTaken: {
    askedBy: phraseList(
      'how (long|many days|many weeks|much time)(?= .*take$), (?<=how (long|many days|many weeks|much time) .*)take$',
    ),
    shownBy: phraseList(
      `(takes?|lasts?|runs?) .*${span}, ^${span}(?! (of|warranty))`,
    ),
  },
  servings: {
    askedBy: phraseList(`
      how many (people|persons?|guests)( (can|will|does|fit))?( it| e)?( fit| go)?( serve| feed| eat| chop| seat| sit)?,
      (serves?|feeds?|seats?) how many( people| persons| guests)?, (serve|feed|seat)$,
      (?<=how many (people|persons|guests) .*)(take|hold|carry|contain|for)$, (how many )?servings
    `),
    shownBy: phraseList(
      '(serves?|feeds?|seats?)( up to| about)? #, # (people|persons|guests|servings|adults)',
    ),
  },
  age: {
    askedBy: phraseList(
      `${wh} (ages?|class)( range| group)?, age (range|group), how old`,
    ),
    shownBy: phraseList(
      'ages?, aged, # (years?|months?) (old|and)  , # to # (years|months)',
    ),
  },
  wearer: {
    askedBy: phraseList(
      '(men|male|guys|boys) or( for)? (women|female|ladies|girls), (women|female|ladies|girls) or( for)? (men|male|guys|boys)',
    ),
    shownBy: phraseList(
      'unisex, mens?, womens?, male, female, ladies, boys, girls',
    ),
  },
  suits: {
    askedBy: phraseList(`
      (what|which|who)( [a-z]+)?( [a-z]+)? (does|do|is|are|can|will)(?= .* ${suiting}$), (?<=^(what|which|who) .*)${suiting}$
    `),
    shownBy: phraseList(
      'fits?, works? (with|on), compatible, suitable, suits, (good|best|ideal|safe|made) for, ^for',
    ),
  },
  version: {
    askedBy: phraseList(
      `${wh} (brand|model|version|edition)(?= (is|are|be|of (the|this|it))|$)`,
    ),
    shownBy: phraseList('brand(?! new), model, version, edition, made by'),
  },
  origin: {
    askedBy: phraseList(
      'where( was| were)?(?= .* (made|from|woven|produced)$), (made|from|woven|produced)$, which country',
    ),
    shownBy: phraseList(
      '([a-z]*made|[a-z]*woven|grown|produced|sourced|imported|caught|raised|farmed|harvested|milled|brewed|roasted|dyed|carved|crafted) (in|from|off|at|near|by), imported, from [a-z]+( state)?$',
    ),
  },
  condition: {
    askedBy: phraseList(`
      (${wh} )?condition, (brand )?new or( uk| london| fairly)? (used|tokunbo), (uk |fairly )?used or( brand)? new,
      (?<=(is|are|na) (.* )?)(brand |uk |fairly )?(new|used|tokunbo)$
    `),
    shownBy: phraseList(
      'new, used, refurbished, tokunbo, sealed, condition, thrift',
    ),
  },
  needs: {
    askedBy: phraseList(`
      what( documents?| else| things)?( do| does| will| would| should| must)? (i|we|you|one|someone|my [a-z]+)( go)? (need|bring|require|provide)(
        to (bring|provide|submit)| from me)?,
      (${wh} )?requirements?, what( documents?)? (is|are) (needed|required)
    `),
    shownBy: phraseList(
      'must, need, needs, needed, bring, requires?, required, provide, supply, submit, send, come with',
    ),
  },
  usage: {
    askedBy: phraseList(`
      how( often)?( do| can| should| to)?( i| you)?( go)?( take)? (use|apply|wash|clean|store|maintain|care (for|of)),
      when (do|should) i (use|apply), (washing|care) instructions?, how often, how(?= .* be (used|applied|washed|cleaned|stored)$), (?<=^how .*)be (used|applied|washed|cleaned|stored)$
    `),
    shownBy: phraseList(
      'use, apply, wash, washable, clean, wipe, store, keep, refrigerate, rinse, every, daily, once, twice',
    ),
  },
  contents: {
    askedBy: phraseList(`
      what( and what| else| exactly| items| things| all| are the (things|items)( that| wey)?)?( is| are| dey| comes?)? (in|inside|(included|involved)( in)?), what( exactly)? (goes|do you (put|do|add)) (in|into|inside),
      (what|which)( and what| ${parts})?( dey)? (comes? with|follows?), (what|which) ${parts} (is|are|dey|comes?) (in|inside|on), (what|which)( ${parts})?(?= .*(comes? with|includes?|contains?|covers?|entails?|involves?|consists? of|comprises?|inside|served with)$),
      (comes? with|includes?|contains?|covers?|entails?|involves?|consists? of|comprises?|inside|served with)( what)?$, (${wh} )?(ingredients?|contents?),
      what happens (in|during|at), (what|which)( ${parts})? (will|do) (i|we|you) (learn|teach|cover), what (do|will) i get( with| in| for)?
    `),
    shownBy: phraseList(
      'with, and, plus, includes?, included, including, contains?, covers?, provided, comes, you get, one, #',
    ),
  },
  details: {
    askedBy: phraseList(`
      (tell me|know|hear|gist me)( a bit| a little)?( more)? about, tell me more, (more |full )?(details?|information|description)( on| about| of)?,
      describe, explain, (${wh} )?(full )?(specs?|specifications?|features|configuration|functions|benefits), more about, enquire about,
      (${wh} )?difference( between)?, compare, how(?= does .* work$), (?<=^how does .*)work$, what(?= (does|is|can) (the|it|this).* (do|for|about|like)$), ^what (is|be)(?! my)
    `),
    shownBy: phraseList('[^ ]+'),
  },
};

/** Asks whether a description says the words that come with the phrase. */
export const featureQuestions = phraseList(`
  ^(do|will|must|should) (i|we) (need|have to|bring|provide|come with), (good|ok|suitable|safe|meant|ideal|enough) (for|on), (work|works|compatible) (for|with|on),
  (comes?|served|made|cooked) (with|of|from), includes?, included, including, inclusive( of)?,
  contains?, (can i|i fit) use, (can|does) it (fit|take|carry|hold|power), supports?, inside, follow,
  (what|which) (kinds?|types?) of(?= .*(is|does|use)),
  (price|fee|cost|amount) (includes?|covers?), (included )?in the (price|fee), (?<=^does .*)covers?(?= .), part of,
  (can|will) (it|e|they) (be used|work)( for| on| with)?, (e|it) (fit|go|can) (carry|power|work|enter), (?<=^(can|does|will) .*)(carry|hold|use|run),
  how much(?= (?!is|be|for|money)[a-z]+ (does|can|is in|is there)),
  ((is|are) there( any)?|^any)(?= .* (in|inside|with|on|for|after) (the|your|it|this)), (will|do) (i|we) get,
  (what|which)( is the)? (make|type|kind|style)(?= (is|are|be|of (the|this|it))|$)
`);
