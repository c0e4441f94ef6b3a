import {
  MIN_TOUCH_TARGET,
  backdropStops,
  colors,
  radii,
  shadows,
  space,
  textSizes,
  tones,
} from '@rumfa/contract';

function variables<Value>(
  prefix: string,
  values: Record<string, Value>,
  write: (value: Value) => string = String,
): string {
  return Object.entries(values)
    .map(([name, value]) => {
      const dashed = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `--${prefix}${dashed}:${write(value)};`;
    })
    .join('');
}

/** The design tokens as CSS variables, and a class for each tone. */
export function tokenStyles(): string {
  const root = [
    variables('', colors),
    variables('space-', space, size => `${size}px`),
    variables('radius-', radii, size => `${size}px`),
    variables('shadow-', shadows),
    variables('text-', textSizes, size => `${size / 16}rem`),
    variables('', {
      touch: `${MIN_TOUCH_TARGET}px`,
      backdrop: `linear-gradient(${backdropStops.join()})`,
    }),
  ];
  const toneClasses = Object.entries(tones).map(
    ([name, tone]) => `.tone-${name}{${variables('tone-', tone)}}`,
  );
  return `:root,::backdrop{${root.join('')}}${toneClasses.join('')}`;
}
