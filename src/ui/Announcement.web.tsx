import type * as native from './Announcement';

const unseen = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  clipPath: 'inset(50%)',
} as const;

export const Announcement: typeof native.Announcement = ({ text, occasion }) => (
  <div role="status" aria-live="polite" style={unseen}>
    <span key={occasion}>{text}</span>
  </div>
);
