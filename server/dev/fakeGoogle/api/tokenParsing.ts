/** Removes the first of `tokens` if it is `expectedToken`, and returns whether it was. */
export function consumeToken(tokens: string[], expectedToken: string): boolean {
  const isMatch = tokens[0] === expectedToken;
  if (isMatch) {
    tokens.shift();
  }
  return isMatch;
}

export function parseList<Element>(
  tokens: string[],
  separator: string,
  parseElement: (tokens: string[]) => Element,
): Element[] {
  const elements = [parseElement(tokens)];
  while (consumeToken(tokens, separator)) {
    elements.push(parseElement(tokens));
  }
  return elements;
}
