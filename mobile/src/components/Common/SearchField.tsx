import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { size } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

type Props = FieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props): ReactNode {
  return (
    <Field
      labelHidden
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Search color={useColours().ink.muted} size={size.icon} />}
      trailing={
        props.value !== '' && (
          <IconButton icon={X} ink="muted" label="Clear search" onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
