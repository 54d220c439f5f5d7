/** One question in one language. */
export interface QuestionWording {
  text: string;
  options: string[];
  explanation: string;
}

/** The unit separator. No stored text holds a control character other than a line feed. */
const SEPARATOR = '\u001f';

export const joinWording = ({ text, options, explanation }: QuestionWording): string =>
  [text, explanation, ...options].join(SEPARATOR);

export function splitWording(joined: string): QuestionWording {
  const parts = joined.split(SEPARATOR);
  return { text: parts[0] ?? '', options: parts.slice(2), explanation: parts[1] ?? '' };
}
