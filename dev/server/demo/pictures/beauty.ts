import {
  at,
  box,
  dot,
  inStudio,
  leaf,
  line,
  onColour,
  oval,
  repeat,
  shadow,
  shape,
} from './canvas';

const GOLD = '#E2AE4A';
const SKIN = '#8A5234';
const HAIR = '#21130F';
const GREEN = '#4C9159';

const sparkle = shape('M0-16Q2-2 16 0 2 2 0 16-2 2-16 0-2-2 0-16', GOLD);

function portrait(blouse: string, lips: string): string {
  const eye = (x: number): string =>
    oval(x, 202, 15, 8, '#C98A3D') +
    line(`M${x - 15} 204q15 12 30 0`, HAIR, 4) +
    line(`M${x - 16} 186q16-10 32 0`, HAIR, 4);
  return [
    shape('M70 400q6-74 100-84h60q94 10 100 84z', blouse),
    shape('M176 260h48v48l26 12q-50 62-100 0l26-12z', '#74422A'),
    oval(200, 208, 64, 80, SKIN),
    eye(172),
    eye(228),
    line('M190 234q10 7 20 0', '#5E331F', 3),
    shape('M178 256q12-11 22-4 10-7 22 4-22 24-44 0z', lips),
    dot(134, 240, 10, GOLD),
    dot(266, 240, 10, GOLD),
  ].join('');
}

function gele(cloth: string, pleat: string): string {
  return (
    repeat(9, n =>
      at(
        200,
        170,
        -72 + n * 18,
        shape('M-10-20l-20-98q30-22 60 0L10-20z', n % 2 ? pleat : cloth),
      ),
    ) +
    shape('M128 200q-16-96 72-96t72 96q-24-34-72-44-48 10-72 44z', cloth) +
    line(
      'M134 176q50-50 120-40M138 154q40-36 96-34M266 176q-22-24-52-32',
      pleat,
      5,
    )
  );
}

export const bride = inStudio(
  '#FBE8D5',
  portrait('#FFF8EE', '#B3203B'),
  gele(GOLD, '#BF8629'),
  repeat(11, n => dot(145 + n * 11, 356 - (n - 5) ** 2 * 1.6, 8, '#E8492F')),
  at(62, 220, 0, sparkle),
  at(340, 250, 0, sparkle),
);

export const geleTying = inStudio(
  '#DDF0EC',
  portrait('#0B6E6E', '#7A0C33'),
  gele('#C2286B', '#8E1B4B'),
);

function braid(side: number, n: number): string {
  const d = `M200 ${138 - n * 8}C${200 + side * (70 + n * 14)} ${
    134 - n * 12
  } ${200 + side * (66 + n * 13)} 230 ${200 + side * (62 + n * 15)} ${
    376 - n * 8
  }`;
  return `${line(d, HAIR, 13)}<g stroke-dasharray="1 10">${line(
    d,
    '#6A4330',
    7,
  )}</g>`;
}

export const braids = inStudio(
  '#FBE3A8',
  oval(200, 200, 84, 96, HAIR),
  portrait('#D9622B', '#A6323F'),
  repeat(5, n => braid(-1, n) + braid(1, n)),
);

const eyeShades = ['#E9B48A', '#B3623B', '#7A2F4F', GOLD, '#D9788F', '#4A2A22'];

export const makeUp = inStudio(
  '#F9DCE4',
  at(
    168,
    180,
    -10,
    box([-104, -80, 208, 160], 16, '#2B1B26'),
    ...eyeShades.map((shade, n) =>
      dot(-64 + (n % 3) * 64, n < 3 ? -34 : 34, 26, shade),
    ),
  ),
  at(
    316,
    250,
    8,
    shape('M-15-30v-50q4-22 30-34v84z', '#C2183F'),
    box([-19, -36, 38, 44], 3, GOLD),
    box([-24, 4, 48, 74], 6, '#2B1B26'),
  ),
  at(
    160,
    322,
    -96,
    line('M0-30V104', '#2B1B26', 14),
    box([-10, -52, 20, 36], 3, GOLD),
    shape('M-10-52q-28-50 10-58 38 8 10 58z', '#C77F6B'),
  ),
);

function polish(colour: string): string {
  return (
    shape('M-12-130h24l6 92h-36z', '#2B1B26') +
    box([-20, -42, 40, 14], 3, GOLD) +
    box([-44, -30, 88, 104], 26, '#FFFFFFCC') +
    box([-37, -23, 74, 86], 20, colour) +
    line('M-23-2v38', '#ffffff88', 7)
  );
}

export const manicure = inStudio(
  '#E8E0F7',
  shadow(322, 150),
  at(104, 246, 0, polish('#F08A8A')),
  at(296, 246, 0, polish('#6B3FA0')),
  at(200, 246, 0, polish('#C2183F')),
  at(150, 84, 0, sparkle),
  at(330, 96, 0, sparkle),
);

export const lashes = onColour(
  '#B97A55',
  shape('M50 226q150-190 300 0z', '#D49A5E'),
  shape('M52 120q130-84 300-4-170-44-300 26z', HAIR),
  shape('M62 236q138-140 276 0-138 104-276 0z', '#FFFBF5'),
  dot(200, 226, 56, '#5A2E16'),
  dot(200, 226, 27, HAIR),
  dot(182, 208, 11, '#fff'),
  line('M62 236q138-140 276 0', HAIR, 13),
  line('M62 236q138 104 276 0', HAIR, 4),
  repeat(13, n =>
    at(
      80 + n * 20,
      168 + (n - 6) ** 2 * 1.45,
      (n - 6) * 9,
      shape('M-5 0q-3-30 9-54Q0-26 5 0z', HAIR),
    ),
  ),
);

export const facial = inStudio(
  '#DCEBF7',
  portrait('#fff', '#A6524F'),
  oval(162, 232, 19, 14, '#B9DDB0'),
  oval(238, 232, 19, 14, '#B9DDB0'),
  line('M170 166q30-10 60 0M200 170v48', '#B9DDB0', 15),
  shape('M130 200q-22-124 70-132 92 8 70 132-16-50-70-56-54 6-70 56z', '#fff'),
  oval(204, 70, 36, 22, '#fff'),
  line('M138 160q40-56 100-72M262 160q-20-28-56-44', '#CBD8E6', 5),
  at(66, 300, -24, leaf(GREEN)),
  at(334, 300, 24, leaf(GREEN)),
);

export const sheaButter = inStudio(
  '#F1E6D2',
  shadow(320, 130),
  at(104, 300, -50, leaf(GREEN)),
  at(296, 300, 50, leaf(GREEN)),
  shape('M116 176q4-40 44-44 6-30 50-46-4 28 28 42 42 6 46 48z', '#FBEBB5'),
  line('M150 156q50 10 88-22', '#E8CE82', 5),
  box([108, 170, 184, 24], 6, '#8A4A1C'),
  box([98, 188, 204, 130], 22, '#6B3414'),
  box([132, 214, 136, 80], 8, '#FFF8EE'),
  at(172, 276, 52, leaf(GREEN)),
  oval(78, 320, 22, 16, '#8A4A1C'),
  oval(320, 322, 20, 15, '#A5622B'),
);

export const hairOil = inStudio(
  '#DDEBD2',
  shadow(346, 100),
  repeat(
    3,
    n =>
      at(146, 336 - n * 44, -66 + n * 12, leaf(GREEN)) +
      at(254, 336 - n * 44, 66 - n * 12, leaf(GREEN)),
  ),
  box([184, 44, 32, 70], 16, '#2B1B26'),
  box([170, 100, 60, 44], 5, GOLD),
  box([138, 140, 124, 204], 30, '#B5651D'),
  box([138, 204, 124, 98], 0, '#FFF8EE'),
  shape('M200 220c34 42 22 66 0 66s-34-24 0-66z', GOLD),
  line('M156 188q0-26 16-30', '#ffffff77', 7),
);

export const beautyLogo = onColour(
  '#6E1746',
  `<g transform="translate(200 290) scale(2.3)">${[-64, 64, -32, 32, 0]
    .map((turn, n) =>
      at(0, 0, turn, leaf(n === 2 || n === 3 ? '#F7B3C9' : GOLD)),
    )
    .join('')}</g>`,
);
