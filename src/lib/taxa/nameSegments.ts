export interface NameSegment {
  text: string;
  isItalic: boolean;
}

const SUPRAGENERIC_RANK_PATTERN = /(domain|kingdom|phylum|division|class|order|family|tribe)$/;
const UPRIGHT_WORD_PATTERN = /^(×|x|sensu|auct|agg|ssp|subsp|var|forma|.*\.\)?)$/;

/**
 * Splits `scientificName` into italic and upright runs. Rank abbreviations, the hybrid sign and
 * names above genus rank are upright.
 */
export function splitNameSegments(scientificName: string, rank: string): NameSegment[] {
  if (SUPRAGENERIC_RANK_PATTERN.test(rank)) return [{ text: scientificName, isItalic: false }];
  const segments: NameSegment[] = [];
  for (const word of scientificName.match(/×\s*|[^×\s]+\s*/g) ?? []) {
    const isItalic = !UPRIGHT_WORD_PATTERN.test(word.trim());
    const lastSegment = segments.at(-1);
    if (lastSegment?.isItalic === isItalic) lastSegment.text += word;
    else segments.push({ text: word, isItalic });
  }
  return segments;
}
