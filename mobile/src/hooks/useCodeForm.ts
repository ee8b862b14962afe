import { useNavigation } from '@react-navigation/native';
import { emailedCodeSchema, type CodeRequest } from '@shikena/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { forgetAwaitedCode } from '../stores/awaitedCode';
import { enterWithCode } from './gettingIn';
import { unlessBusy, type Sending } from './sending';
import { useSchemaForm } from './useSchemaForm';

type Entry = { code: string };

type CodeForm = {
  control: Control<Entry, unknown, Entry>;
  entering: Sending<Entry>;
  /** A whole code, typed or pasted, is sent at once. */
  type(text: string): void;
  submit(): void;
  clear(): void;
};

export function useCodeForm(request: CodeRequest): CodeForm {
  const navigation = useNavigation();
  const { control, handleSubmit, setValue, reset } = useSchemaForm(emailedCodeSchema, { code: '' });
  const entering = useMutation({ mutationFn: ({ code }: Entry) => enterWithCode({ ...request, code }) });
  const submit = handleSubmit(unlessBusy(entering));

  useEffect(() => navigation.addListener('beforeRemove', () => void forgetAwaitedCode()), [navigation]);

  return {
    control,
    entering,
    submit,
    type(code) {
      setValue('code', code);
      if (emailedCodeSchema.safeParse({ code }).success) void submit();
    },
    clear() {
      reset();
      entering.reset();
    },
  };
}
