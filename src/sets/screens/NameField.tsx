import type { TextInputProps } from 'react-native';
import { Field } from '../../ui/Field';
import { MAX_NAME_LENGTH, cleanName, isTooLong, lengthOf } from '../names';
import { MESSAGES } from './words';

interface Props extends TextInputProps {
  value: string;
  optional?: boolean;
}

/** A field for a set's or a bag's name, which counts its characters. */
export function NameField({ optional, ...props }: Props) {
  const name = cleanName(props.value);
  return (
    <Field
      label="Name"
      hint={`${optional ? 'Optional. ' : ''}${lengthOf(name)} of ${MAX_NAME_LENGTH} characters`}
      error={isTooLong(name) ? `${MESSAGES['too-long']}. This has ${lengthOf(name)}` : undefined}
      {...props}
    />
  );
}
