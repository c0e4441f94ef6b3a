import {
  at,
  box,
  dot,
  heap,
  inStudio,
  leaf,
  line,
  onColour,
  oval,
  repeat,
  shadow,
  shape,
} from './canvas';

const HERB = '#3E8E3A';

/** A dish seen from above. */
function plated(table: string, rim: string, ...food: string[]): string {
  return onColour(
    table,
    repeat(5, n =>
      line(`M0 ${40 + n * 80}H400M${40 + n * 80} 0V400`, '#ffffff30', 26),
    ),
    dot(204, 208, 168, '#00000022'),
    dot(200, 200, 168, rim),
    dot(200, 200, 158, '#FFFDF8'),
    dot(200, 200, 134, '#F4EFE6'),
    ...food,
  );
}

const grain = (fill: string): string => oval(0, 0, 7, 2.6, fill);
const plantainSlice =
  oval(0, 0, 31, 21, '#8A4210') +
  oval(0, -1, 27, 17, '#F0A92B') +
  oval(0, -1, 15, 8, '#CE7717') +
  line('M-6-1h1M5-2h1', '#5B2A0A', 3);
const drumstick =
  line('M0 30V84', '#F3E3C3', 14) +
  dot(-7, 88, 9, '#E9D5AE') +
  dot(7, 88, 9, '#E9D5AE') +
  shape('M0-58c58 0 46 74 12 108h-24C-46 16-58-58 0-58z', '#8F3F14') +
  oval(-8, -20, 20, 26, '#B65E1F') +
  line('M-22-26l40-10M-22-4l44-10M-14 18l30-8', '#54210A', 5);
const onionRing =
  dot(0, 0, 21, '#8E3A78') +
  dot(0, 0, 17, '#F6E3F0') +
  dot(0, 0, 12, '#B86AA3') +
  dot(0, 0, 9, '#F4EFE6');
const tomatoSlice =
  dot(0, 0, 24, '#D9301F') +
  repeat(5, n => at(0, 0, n * 72, oval(0, -12, 5, 7, '#F79A6B')));
const beef =
  box([-15, -13, 30, 26], 9, '#5C2A14') + line('M-6-4h10', '#8A4A28', 4);

export const jollof = plated(
  '#F6C453',
  '#1F6F5C',
  at(
    172,
    196,
    0,
    dot(0, 0, 98, '#CF4318'),
    heap(300, 95, grain('#F0762B'), grain('#E55A1C'), grain('#F89A4A')),
  ),
  repeat(3, n =>
    at(176 + n * 40, 304 - n * n * 6, -30 - n * 14, plantainSlice),
  ),
  at(272, 176, 200, drumstick),
  at(168, 206, -40, leaf(HERB)),
);

export const friedRice = plated(
  '#9AD0B5',
  '#D9622B',
  at(
    200,
    200,
    0,
    dot(0, 0, 112, '#D2A52B'),
    heap(340, 109, grain('#F4D65A'), grain('#E6C23F'), grain('#FBE88F')),
    heap(
      52,
      100,
      dot(0, 0, 6, HERB),
      box([-6, -6, 12, 12], 2, '#EC6A1E'),
      dot(0, 0, 5, '#6DB33F'),
    ),
    heap(
      4,
      70,
      line('M-14 10a17 17 0 1 1 26 4', '#E9694A', 14) +
        line('M-14 8a16 16 0 0 1 20-20', '#FFC2A8', 4),
    ),
  ),
);

export const egusi = plated(
  '#E88E6B',
  '#22306E',
  at(
    234,
    222,
    0,
    dot(3, 5, 100, '#00000022'),
    dot(0, 0, 100, '#3B2419'),
    dot(0, 0, 89, '#D9701A'),
    heap(
      110,
      81,
      dot(0, 0, 7, '#F5BE3E'),
      dot(0, 0, 5, '#FAD870'),
      oval(0, 0, 10, 4, '#2F7431'),
    ),
    heap(5, 62, beef),
  ),
  dot(131, 147, 66, '#00000022'),
  dot(128, 142, 66, '#EFE0BA'),
  dot(123, 136, 57, '#FCF3D9'),
  line('M90 128q12-32 44-30', '#fff', 7),
);

const skewer =
  line('M0-148V150', '#C99A5B', 5) +
  repeat(6, n =>
    at(
      0,
      -96 + n * 36,
      n % 2 ? 10 : -12,
      box([-22, -19, 44, 38], 12, '#7A2F12'),
      line('M-13-7h24M-11 8h22', '#3F1507', 4),
      heap(8, 16, dot(0, 0, 1.8, '#F0A23C')),
    ),
  );

export const suya = plated(
  '#5B6B8C',
  '#B3203B',
  repeat(3, n => at(136 + n * 48, 170 + n * 20, 24, skewer)),
  at(296, 226, 0, tomatoSlice),
  at(280, 266, 0, onionRing),
  at(250, 294, 0, onionRing),
);

export const puffPuff = plated(
  '#F3A9B8',
  '#8E1B4B',
  at(
    200,
    200,
    0,
    heap(
      13,
      98,
      dot(0, 0, 37, '#9C5214') +
        dot(-1, -1, 34, '#D4862A') +
        dot(-7, -7, 21, '#E8A748') +
        heap(9, 22, dot(0, 0, 1.5, '#FFF6E0')),
    ),
  ),
);

export const dodo = plated(
  '#8CC5D9',
  '#1F6F5C',
  at(200, 200, 0, heap(22, 102, plantainSlice)),
);

const pie =
  shape('M-104 30a104 96 0 0 1 208 0q-104 22-208 0z', '#C9822B') +
  shape('M-84 30a84 76 0 0 1 168 0q-84 16-168 0z', '#EDB455') +
  repeat(15, n => at(0, 34, -80 + n * 11.4, line('M0-86v-10', '#9A5A17', 3))) +
  line('M-30-8l6 18M0-14v20M30-8l-6 18', '#8A4210', 5);

export const meatPies = plated(
  '#B9A3DB',
  '#E9B44C',
  at(192, 152, -12, pie),
  at(208, 262, 6, pie),
);

const zoboBottle =
  shape(
    'M-18-130h36v26q30 20 30 56v150q0 18-18 18h-60q-18 0-18-18V-48q0-36 30-56z',
    '#7A0C33',
  ) +
  box([-22, -150, 44, 24], 5, '#F7EEDA') +
  box([-48, -10, 96, 84], 0, '#FFF6E6') +
  line('M-32-26v-22q0-18 12-32', '#ffffff66', 6) +
  repeat(5, n => at(0, 32, n * 72, oval(0, -16, 12, 16, '#D3214F'))) +
  dot(0, 32, 6, '#F6C453');

export const zobo = inStudio(
  '#FAD9DF',
  shadow(336, 130),
  at(104, 330, -48, leaf(HERB)),
  at(296, 330, 48, leaf(HERB)),
  at(144, 214, 0, zoboBottle),
  at(256, 214, 0, zoboBottle),
);

export const chinChin = inStudio(
  '#DDEBD2',
  shadow(342, 104),
  box([106, 104, 188, 236], 30, '#FFFDF8'),
  box([114, 130, 172, 202], 24, '#9C5214'),
  repeat(72, n =>
    at(
      131 + (n % 8) * 20,
      140 + Math.floor(n / 8) * 22,
      n * n * 31,
      box([-10, -8, 20, 16], 4, n % 3 ? '#E8A748' : '#F5C877'),
    ),
  ),
  box([116, 70, 168, 40], 10, '#B3203B'),
  repeat(9, n => line(`M${136 + n * 16} 80v20`, '#00000030', 3)),
  line('M126 150v140', '#ffffff77', 8),
);

export const cake = inStudio(
  '#D9E8F7',
  shadow(352, 90),
  shape('M184 306h32l26 44h-84z', '#C9CFDC'),
  box([68, 296, 264, 14], 7, '#fff'),
  box([92, 204, 216, 94], 12, '#F28FB0'),
  box([132, 128, 136, 78], 12, '#F7B3C9'),
  repeat(9, n =>
    line(`M${104 + n * 24} 212v${10 + (n % 2) * 18}`, '#FFF8EE', 24),
  ),
  repeat(6, n =>
    line(`M${144 + n * 22.4} 134v${8 + (n % 2) * 16}`, '#5A2E16', 24),
  ),
  repeat(
    3,
    n =>
      line(`M${172 + n * 28} 120V86`, '#22A3A3', 7) +
      oval(172 + n * 28, 68, 6, 11, '#F6A623'),
  ),
  repeat(11, n => dot(100 + n * 20, 290, 8, '#FFF8EE')),
);

export const foodLogo = onColour(
  '#CF4318',
  shape('M88 200h224q0 84-66 104v16h-92v-16q-66-20-66-104z', '#FFF6E6'),
  repeat(3, n => line(`M${150 + n * 50} 170c-26-32 26-48 0-84`, '#F6C453', 16)),
);
