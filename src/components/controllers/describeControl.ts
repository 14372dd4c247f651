import type { Control } from '@/src/controllers/profiles/profile';
import { CATEGORIES } from '@/src/music/categories';

export function describeControl(control: Control): string {
  switch (control.type) {
    case 'pad':
      return `${CATEGORIES[control.col]}, row ${control.row + 1}`;
    case 'scene':
      return `Scene ${control.row + 1}`;
    case 'stopColumn':
      return `Stop ${CATEGORIES[control.col]}`;
    case 'moveRows':
      return control.by < 0 ? 'Up' : 'Down';
    case 'stopAll':
      return 'Stop all';
    case 'stop':
      return 'Stop';
    case 'play':
    case 'playOrStop':
      return 'Play';
  }
}
