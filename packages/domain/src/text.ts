/** Lowercase words without accents or punctuation, for comparing names as people vary them. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export const slugOf = (text: string): string => foldText(text).replaceAll(' ', '-');
