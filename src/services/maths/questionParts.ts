export interface QuestionParts {
  /** An opening instruction, such as "Work it out:". */
  prompt: string | null;
  body: string;
  /** Constants listed under a problem, such as g = 10 m/s². */
  givens: string | null;
}

/** Closing lines that each end in a number with a compound unit. */
const WITH_GIVENS = /^(.*[?.])((?:\r?\n.*[\d$]\s[^\s\d$/]+\/[^\s?.]+)+)\s*$/;
const WITH_PROMPT = /^(.*[?:.])\r?\n([^]*\S)\s*$/;
const WITH_INLINE_PROMPT = /^([^$\n]+:) (\$[^$]+\$)$/;

/** Finds what a question is about, so that it is the part drawn large. */
export function questionParts(text: string): QuestionParts {
  const whole = { prompt: null, body: text, givens: null };
  const [, problem, givens] = WITH_GIVENS.exec(text) ?? [];
  if (problem && givens) return { ...whole, body: problem, givens: givens.trim() };

  const [, prompt, body] = WITH_PROMPT.exec(text) ?? WITH_INLINE_PROMPT.exec(text) ?? [];
  if (!prompt || !body) return whole;
  const endsInsideFormula = (prompt.replaceAll('\\$', '').split('$').length - 1) % 2 === 1;
  const asksLast = /[^\s=]\?$/.test(body) && !body.includes('___');
  return endsInsideFormula || asksLast ? whole : { ...whole, prompt, body };
}
