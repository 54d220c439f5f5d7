import Atom from 'lucide-react-native/icons/atom';
import BookA from 'lucide-react-native/icons/book-a';
import Calculator from 'lucide-react-native/icons/calculator';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Leaf from 'lucide-react-native/icons/leaf';
import Puzzle from 'lucide-react-native/icons/puzzle';

import type { Subject } from '../../../contract/curriculum';
import type { Glyph } from '../kit';

export const SUBJECT_ICONS: Record<Subject, Glyph> = {
  math: Calculator,
  science: Leaf,
  physics: Atom,
  cs: CodeXml,
  logic: Puzzle,
  english: BookA,
};
