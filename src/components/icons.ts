import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** Each platform's own symbol for a meaning. */
export const SYMBOLS = {
  appearance: ['circle.lefthalf.filled', 'contrast'],
  arrange: ['rectangle.split.3x1.fill', 'view_timeline'],
  back: ['chevron.left', 'arrow_back'],
  bolt: ['bolt', 'bolt'],
  check: ['checkmark', 'check'],
  checkCircle: ['checkmark.circle.fill', 'check_circle'],
  chevron: ['chevron.right', 'chevron_right'],
  close: ['xmark', 'close'],
  controller: ['square.grid.3x3.square', 'grid_on'],
  credits: ['heart', 'favorite'],
  delete: ['trash', 'delete'],
  download: ['arrow.down.circle', 'downloading'],
  duplicate: ['plus.square.on.square', 'content_copy'],
  edit: ['pencil', 'edit'],
  folder: ['folder', 'folder'],
  grid: ['square.grid.2x2.fill', 'grid_view'],
  grip: ['line.3.horizontal', 'drag_indicator'],
  hourglass: ['hourglass', 'hourglass_top'],
  info: ['info.circle', 'info'],
  keyboard: ['pianokeys', 'piano'],
  loop: ['repeat', 'repeat'],
  minus: ['minus', 'remove'],
  mixer: ['slider.horizontal.3', 'tune'],
  model: ['cpu', 'memory'],
  more: ['ellipsis', 'more_horiz'],
  offline: ['wifi.slash', 'wifi_off'],
  redo: ['arrow.uturn.forward', 'redo'],
  retry: ['arrow.clockwise', 'refresh'],
  rewind: ['backward.end', 'skip_previous'],
  settings: ['gearshape', 'settings'],
  share: ['square.and.arrow.up', 'ios_share'],
  sidebar: ['sidebar.left', 'dock_to_right'],
  speed: ['speedometer', 'speed'],
  storage: ['internaldrive', 'storage'],
  tap: ['hand.tap', 'touch_app'],
  undo: ['arrow.uturn.backward', 'undo'],
  usb: ['cable.connector', 'usb'],
  waveform: ['waveform', 'graphic_eq'],
  zoomIn: ['plus.magnifyingglass', 'zoom_in'],
  zoomOut: ['minus.magnifyingglass', 'zoom_out'],
} as const satisfies Record<string, readonly [SFSymbol, AndroidSymbol]>;

export const SHAPE_VIEW_BOX = '0 0 24 24';

/** Marks that must be solid to read at a glance on a pad. Android's symbols are all outlines. */
export const SHAPES = {
  add: 'M11 5a1 1 0 0 1 2 0v6h6a1 1 0 0 1 0 2h-6v6a1 1 0 0 1-2 0v-6H5a1 1 0 0 1 0-2h6z',
  pause:
    'M6 4h3q1 0 1 1v14q0 1-1 1H6q-1 0-1-1V5q0-1 1-1zM15 4h3q1 0 1 1v14q0 1-1 1h-3q-1 0-1-1V5q0-1 1-1z',
  play: 'M5.5 4.4q0-1.9 1.7-1l13 7.6q1.6 1 0 2l-13 7.6q-1.7.9-1.7-1z',
  sparkles:
    'M9 5q1.3 7.2 8.5 8.5Q10.3 14.8 9 22 7.7 14.8.5 13.5 7.7 12.2 9 5zM18.5 1q.8 4.2 5 5-4.2.8-5 5-.8-4.2-5-5 4.2-.8 5-5z',
  stop: 'M6 4h12q2 0 2 2v12q0 2-2 2H6q-2 0-2-2V6q0-2 2-2z',
  warning:
    'M10.6 3.2q1.4-2.2 2.8 0l9.3 16q1.2 2.3-1.4 2.3H2.7q-2.6 0-1.4-2.3zM10.8 8v7h2.4V8zM10.8 16.6V19h2.4v-2.4z',
} as const;

export type IconName = keyof typeof SYMBOLS | keyof typeof SHAPES;
