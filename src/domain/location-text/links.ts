export interface Link {
  /** Lower case. The scheme, such as `geo:`, for a link that is not a web address. */
  host: string;
  /** Percent-encoded. */
  path: string;
  /** The decoded, non-empty parameters of the query and fragment, by lower-case key. */
  parameters: Map<string, string>;
}

const SCHEME = /[a-z]{2,20}:\/\/|geo:(?=[\d+-])/.source;
const KNOWN_PREFIX_HOST = /(?:www|maps?|google)\.[a-z.]{2,40}[/?]/.source;
const KNOWN_SUFFIX_HOST = /[a-z\d.-]{1,60}\.(?:com|org|net|gl|ly|me|to|co|cn|page)[/?]/.source;
const LINK_CHARACTER = /[^\s<>、。，「」（）]/.source;
/** The space in "q=35.6, 139.7". */
const SPACE_IN_PAIR = /(?<=\d,) (?=-?\d{1,3}\.\d)/.source;
/** A delimiter in an unencoded name, as in "/place/Eiffel Tower/@" or "q=My Cafe&ll=". */
const DELIMITER_IN_NAME = /[ 、。，「」（）](?=[^\n&/:]{0,60}(?:&\w{1,12}=|\/@|\/data=))/.source;
const LINK_BODY = `(?:${LINK_CHARACTER}|${SPACE_IN_PAIR}|${DELIMITER_IN_NAME})*`;
const LINK = new RegExp(
  `(?:\\b(?:${SCHEME})|(?<![\\w.-])(?:${KNOWN_PREFIX_HOST}|${KNOWN_SUFFIX_HOST}))${LINK_BODY}`,
  'gi',
);
const LINK_PARTS = /^(?:https?:\/\/)?([a-z]+:(?!\d+\/)|[^/?#]*)([^?#]*)(.*)$/i;

export function decodeComponent(component: string): string {
  const spacedComponent = component.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(spacedComponent);
  } catch {
    // A malformed escape, as in "100%", is literal text.
    return spacedComponent;
  }
}

/** Removes the punctuation of the surrounding sentence, and keeps the bracket of "q=Exit(2)". */
function trimPunctuation(url: string): string {
  const isBalanced = url.split('(').length >= url.split(')').length;
  return url.replace(isBalanced ? /[.,;:!?'"”»\]]{1,5}$/ : /\)[.,;:!?'"”»\]]{0,5}$/, '');
}

function parseLink(url: string): Link {
  const [, host = '', path = '', query = ''] = LINK_PARTS.exec(trimPunctuation(url)) ?? [];
  const parameters = new Map<string, string>();
  for (const parameter of query.split(/&amp;|[?&#]/)) {
    const [key = '', ...valueParts] = parameter.split('=');
    const value = decodeComponent(valueParts.join('=')).trim();
    if (value) parameters.set(key.toLowerCase(), value);
  }
  return { host: host.toLowerCase(), path, parameters };
}

/** Separates the links in `text` from the rest, so that no number in a link is read as typed. */
export function extractLinks(text: string): { links: Link[]; remainingText: string } {
  const links = (text.match(LINK) ?? []).map(parseLink);
  return { links, remainingText: text.replace(LINK, '#') };
}
