import { normalizeSearchText } from '@/helpers/textNormalization';

// prettier-ignore
export const GREEK_LETTER_NAMES: Record<string, string> = {
  α: 'alpha', β: 'beta', γ: 'gamma', δ: 'delta', ε: 'epsilon', ζ: 'zeta',
  η: 'eta', θ: 'theta', ι: 'iota', κ: 'kappa', λ: 'lambda', μ: 'mu',
  ν: 'nu', ξ: 'xi', ο: 'omicron', π: 'pi', ρ: 'rho', σ: 'sigma',
  τ: 'tau', υ: 'upsilon', φ: 'phi', χ: 'chi', ψ: 'psi', ω: 'omega',
};

const CATALOG_ABBREVIATIONS = new Map([
  ['caldwell', 'c'],
  ['collinder', 'cr'],
  ['hipparcos', 'hip'],
  ['melotte', 'mel'],
  ['messier', 'm'],
]);

/** Words that people add to a name, as in "the planet Mars". */
const FILLER_WORDS = ['the', 'planet', 'constellation', 'asterism'];

/**
 * Splits a name or a query into lower-case words without accents. Greek letters are spelled out
 * and numbers stand alone: `α¹Cen` gives `alpha`, `1`, `cen`, and `Messier 031` gives `m`, `31`.
 */
export const splitIntoSearchWords = (text: string): string[] => {
  const words = normalizeSearchText(text)
    .replace(/[α-ω]/g, (letter) => ` ${GREEK_LETTER_NAMES[letter] ?? letter} `)
    .replace(/0*(\d+)/g, ' $1 ')
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => CATALOG_ABBREVIATIONS.get(word) ?? word);
  const significantWords = words.filter((word) => !FILLER_WORDS.includes(word));
  return significantWords.length > 0 ? significantWords : words;
};
