const EPITHET_PATTERN = /^×?[\p{Ll}-]{2,}$/u;
const AUTHOR_START_PATTERN = /^\(?(\p{Lu}|d['’]|(de|van|von|sensu|auct\.?|hort\.)$)/u;
/** Words after which a capitalized word still belongs to the name, as in `Rubus sect Caesii`. */
const RANK_MARKER_PATTERN = /^(subg|subgen|subgenus|(sub)?sect(io|ion)?|ser|series|sp|spec|cv)$/;
/** Text that narrows or widens the taxon, and must therefore stay in its name. */
const QUALIFIER_PATTERN =
  /[×/]|(^| )['‘"„]|(^| )x |(^|[ (-])(sp|spec|subsp|ssp|var|forma?|agg|gr|group|gruppe|[ck]omplex|type?|hybride?|lato|stricto|s\. ?(l|lat|str)\.)(?!\p{L})/iu;
/** In `L. f. alba` the `f.` means forma; in `Hook. f. ex Benth.` it means filius. */
const FORM_PATTERN = /\bf\. (?!ex |et |in )\p{Ll}/u;
/** A bare letter or a bracketed remark without a year, as in `Anser anser (Hausgans)`. */
const REMARK_PATTERN = /^(\p{Lu}\d*|\([^\d.]*\))$/u;
/** Without the full stop or comma, the second word could be a capitalized epithet. */
const GENUS_WITH_AUTHOR_PATTERN = /^\p{Lu}\p{Ll}+ \p{Lu}\S*[.,]( |$)/u;
const INFRASPECIFIC_MARKER_PATTERN = / (subsp|ssp|var)\. /;

interface NameWithAuthor {
  name: string;
  author: string;
}

/** Returns the index of the word with which an author citation would start, or -1. */
function findAuthorIndex(words: readonly string[]): number {
  const authorIndex = words.findIndex(
    (word, index) => index > 1 && AUTHOR_START_PATTERN.test(word),
  );
  const epithet = words[authorIndex - 1] ?? '';
  return EPITHET_PATTERN.test(epithet) && !RANK_MARKER_PATTERN.test(epithet) ? authorIndex : -1;
}

function splitTrailingAuthor(text: string): NameWithAuthor {
  const words = text.split(' ');
  const authorIndex = GENUS_WITH_AUTHOR_PATTERN.test(text) ? 1 : findAuthorIndex(words);
  const author = words.slice(authorIndex).join(' ');
  const isCitation =
    authorIndex !== -1 &&
    ![QUALIFIER_PATTERN, FORM_PATTERN, REMARK_PATTERN].some((pattern) => pattern.test(author));
  return isCitation
    ? { name: words.slice(0, authorIndex).join(' '), author }
    : { name: text, author: '' };
}

/**
 * Separates the author citation that Darwin Core and many lists include in the name.
 * `knownAuthor` is the value of the author column, or empty. An unclear `text` stays whole.
 */
export function splitAuthorCitation(text: string, knownAuthor: string = ''): NameWithAuthor {
  const remainder = knownAuthor ? `${text} `.replace(` ${knownAuthor} `, ' ').trim() : text;
  // The species can have an author of its own: `Beta vulgaris L. subsp. maritima (L.) Arcang.`
  const markerIndex = INFRASPECIFIC_MARKER_PATTERN.exec(remainder)?.index ?? 0;
  const species = splitTrailingAuthor(remainder.slice(0, markerIndex));
  const taxon = splitTrailingAuthor(species.name + remainder.slice(markerIndex));
  return { name: taxon.name, author: knownAuthor || taxon.author || species.author };
}
