import { useState, type ReactNode } from 'react';
import { Icon } from '../../components/icon';
import { Label } from '../../components/label';
import { Tappable } from '../../components/tappable';

interface MenuButtonProps {
  /** What is being chosen; a screen reader says it before the text. */
  label: string;
  text: string;
  size?: 'title' | 'value';
  picker: (close: () => void) => ReactNode;
}

/** The current choice with a chevron. A tap opens its picker. */
export function MenuButton({ label, text, size = 'title', picker }: MenuButtonProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`${label}: ${text}`}
        className="shrink flex-row items-center gap-1"
        onPress={() => setOpen(true)}
      >
        <Label size={size} className="shrink">
          {text}
        </Label>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Tappable>
      {open && picker(() => setOpen(false))}
    </>
  );
}
