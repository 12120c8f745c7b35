import { ValueDialog } from '../../components/value-dialog';
import { CONTROLS, type Field } from './fields';

interface FieldDialogProps {
  field: Field;
  title: string;
  value: number;
  onChange: (value: number) => void;
  onClose: () => void;
}

export function FieldDialog({ field, ...dialog }: FieldDialogProps) {
  const control = CONTROLS[field];
  return <ValueDialog unit={control.unit} range={control} choices={control.choices} {...dialog} />;
}
