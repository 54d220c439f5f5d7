import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';

export const VERDICTS = {
  right: { icon: CircleCheck, mood: 'right' },
  wrong: { icon: CircleX, mood: 'wrong' },
  blank: { icon: CircleMinus, mood: 'warm' },
} as const;

export function verdictOf(answer: { isCorrect: boolean; chosenIndex: number | null }) {
  if (answer.isCorrect) return 'right';
  return answer.chosenIndex === null ? 'blank' : 'wrong';
}
