import { wordList } from './lists';

/**
 * Words that add nothing once a clause is known to ask about a topic, as
 * "selling" does in "the selling price". None of them names a thing.
 */
export const companions = {
  price: wordList(`
    sell sells selling sold asking going goes letting give giving run put putting charge charged
    current latest actual exact usual retail listed estimate estimated average naira implication
    work works out worth valued pegged pass owo iye ego ole menene kini kedu
  `),
  stock: wordList(`
    level status count position plenty more grab out purchase supply spare everywhere anymore
    longer havent hasnt yet happen chance around physically lying
  `),
  range: wordList(`
    cheap affordable tight low limited recommend suggest suggestions ideas advice afford spend
    money cash naira hold manage cover fits nice good decent tangible reasonable interesting
    rundown overview summary breakdown give giving offer offering offered sell selling sold sale deal
    else more whole entire complete current various different mainly mostly browse view look
    help assist costs costing priced goes going pass than exceed not gift packages
  `),
  facts: wordList(`
    after before during into onto inside around up out down over was were done made make must should
    put use used using uses carry hold keep give gives given provide provided offer bring wear eat
    goes enter involved happen happens connect pair issue issued supplied attached
    work works cover covers covered feature features added add required needed allowed able possible
    someone person own many much more very fully properly long big sort level rating number enough
    year years old fits content time period limit setting settings change changes area areas amount count
    specific exact typical average total biggest largest smallest minimum max maximum
    start join attend kill kills treat treats remove removes help helps fight prevent
    last lasts stay expire expires expiry spoil care
  `),
};
