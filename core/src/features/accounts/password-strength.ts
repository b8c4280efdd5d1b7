import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary as commonDictionary } from '@zxcvbn-ts/language-common';
import { dictionary as englishDictionary } from '@zxcvbn-ts/language-en';

// The dictionaries are large: load this module with `import()`.

/** zxcvbn's highest score: an estimated 10^10 guesses or more. */
const REQUIRED_SCORE = 4;

const dictionary = { ...commonDictionary, ...englishDictionary };
const estimator = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });

/** `personalTexts` are what a guesser would try first, such as the member's name and email address. */
export function isGuessablePassword(password: string, personalTexts: readonly string[]): boolean {
  const knownWords = [...personalTexts, 'private forum'].flatMap((text) => [text, ...text.split(/[\s@._+-]+/)]);
  return estimator.check(password, knownWords).score < REQUIRED_SCORE;
}
