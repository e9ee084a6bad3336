/** Absorbs floating-point error, as in 64 / 1.6² = 24.999999999999996. */
const TOLERANCE = 1e-9;

export function roundHalfUp(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.floor(value * scale + 0.5 + TOLERANCE) / scale;
}

export function roundUpToTenth(value: number): number {
  return Math.ceil(value * 10 - TOLERANCE) / 10;
}

export function roundDownToTenth(value: number): number {
  return Math.floor(value * 10 + TOLERANCE) / 10;
}
