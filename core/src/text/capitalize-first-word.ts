/** Capitalises the first word, unless it has a case of its own, such as "iPad". */
export function capitalizeFirstWord(text: string): string {
  return text.replace(/^\p{Ll}(?=[\p{Ll}-]*(?:\s|$))/u, (letter) => letter.toUpperCase());
}
