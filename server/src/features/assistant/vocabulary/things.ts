import { wordList } from './lists';

/**
 * Things that people buy, and that other things are named after. A Laptop Stand
 * is not a laptop, and a Wig Revamp is not a wig.
 */
export const things = wordList(`
  phone iphone ipad macbook airpods laptop computer tablet tv camera printer playstation xbox watch
  speaker drone monitor router decoder headphone earphone earbud projector microphone keyboard mouse
  generator inverter fridge freezer fan ac blender cooker kettle microwave oven stove toaster heater dispenser
  battery charger cable adapter case cover pouch sleeve protector guard stand holder mount bracket strap
  remote controller pad screen ink cartridge filter pump cylinder regulator plug lens tripod
  refill sticker tracker panel bulb hose blade tank drill
  vehicle car bus truck keke bike bicycle motorcycle engine tyre brake wheel seat
  bag backpack purse wallet suitcase belt shoe sneaker boot sandal slipper sock shirt tshirt skirt blouse
  gown trouser jeans suit jacket bra cap bonnet helmet umbrella ring necklace earring bracelet jewellery
  wig hair frontal closure lash nail beard makeup perfume lipstick glue brush comb dryer straightener clipper
  spray oil cream serum soap shampoo conditioner scrub mask lotion butter balm polish remover cleaner sponge
  mirror rack hanger organiser bed cot mattress pillow duvet sheet blanket towel curtain rod table chair sofa
  desk wardrobe door window toilet carpet rug lamp mat frame candle flower plant diaper stroller
  pot pan knife spoon mug bowl bottle box roll wrap tray basket bucket cup
  cake cupcake doughnut biscuit topper bread pie rice beans yam plantain corn maize cassava potato noodles
  chicken turkey beef meat goat fish catfish snail prawn sausage egg cheese yoghurt groundnut
  soup stew sauce spice seasoning flour powder chips shawarma burger pizza sandwich salad
  suya asun akara kilishi juice smoothie wine beer food feed seed
  dog puppy cat kitten bird parrot rabbit pig cow ram broiler
  baby toy ball football basketball book card pen pencil guitar piano violin drum dj
  repair replacement revamp installation alteration unlocking class
`);

/** Items that go with some other thing, and are named after it. */
export const accessories = wordList(`
  case cover stand holder strap rack mount bracket charger cable adapter protector guard remote
  pad sleeve pouch refill remover cleaner filter glue topper sticker net lid seasoning
  screen ink cartridge bumper headlamp opener sharpener
  repair replacement revamp installation alteration unlocking proofreading editing
`);

/** Makers whose name, with or without a model, stands for their main product. */
export const deviceBrands = wordList(`
  iphone ipad ipod imac macbook itel infinix tecno oppo vivo nokia redmi realme samsung xiaomi
  lenovo asus acer dell hp canon toyota honda lexus benz nissan hyundai kia ford bajaj
`);

/** Makes that buyers use as the name of the goods, whatever else the label says. */
export const householdBrands = wordList(`
  indomie milo bournvita ovaltine lipton nescafe peak dano cowbell hollandia chivita maggi knorr gino
  ariel klin hypo harpic dettol izal vaseline colgate molfix cerelac
`);

export const brands = new Set([
  ...deviceBrands,
  ...householdBrands,
  ...wordList(
    'oraimo airpods earpods nike adidas gucci dior zara hisense crocs sony',
  ),
]);

/** What a device has inside it, and that is also sold under the device's name. */
export const spareParts = wordList(`
  battery keyboard panel board port fan toner lens tyre engine plug pump mirror radiator absorber key mat belt
`);
