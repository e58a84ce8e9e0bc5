import type { SecurityProfile } from '../profiles/profile';

export interface PriceGrid {
  roundPrice(price: number): number;
  /** Rounds `price` to the nearest tick within `priceLimit` of `referencePrice`. */
  limitPrice(price: number, referencePrice: number, priceLimit: number): number;
}

/** Absorbs floating-point error in a limit price that falls exactly on a tick. */
const TICK_EPSILON = 1e-9;

function getStockTickCents(price: number): number {
  if (price < 10) return 1;
  if (price < 50) return 5;
  if (price < 100) return 10;
  if (price < 500) return 50;
  return price < 1000 ? 100 : 500;
}

function getFundTickCents(price: number): number {
  return price < 50 ? 1 : 5;
}

export function createPriceGrid({ kind }: SecurityProfile): PriceGrid {
  const isFund = kind === 'etf' || kind === 'etn' || kind === 'reit';
  const getTickCents = isFund ? getFundTickCents : getStockTickCents;

  function roundToTick(price: number, roundNumber: (value: number) => number): number {
    const tickCents = getTickCents(price);
    return (Math.max(1, roundNumber((100 * price) / tickCents)) * tickCents) / 100;
  }

  return {
    roundPrice: (price) => roundToTick(price, Math.round),
    limitPrice(price, referencePrice, priceLimit) {
      const roundedPrice = roundToTick(price, Math.round);
      const upperLimit = referencePrice * (1 + priceLimit) + TICK_EPSILON;
      const lowerLimit = referencePrice * (1 - priceLimit) - TICK_EPSILON;
      if (roundedPrice > upperLimit) return roundToTick(upperLimit, Math.floor);
      return roundedPrice < lowerLimit ? roundToTick(lowerLimit, Math.ceil) : roundedPrice;
    },
  };
}
