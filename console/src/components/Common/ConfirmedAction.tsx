import { useMutation } from '@tanstack/react-query';
import { useId, useRef, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAnnounce } from './Announcer';
import { Button, type ButtonProps } from './Button';
import { Problem } from './Problem';

type Props<Typed extends FieldValues, Parsed> = {
  /** False withdraws the buttons, and leaves an open dialog to say why its action was refused. */
  offered?: boolean;
  opener: ButtonProps;
  question: string;
  consequence: string;
  confirmer: ButtonProps;
  doneText: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  act: (answers: Parsed) => Promise<unknown>;
  /** The form's fields. What was typed in them outlasts Cancel and a failure. */
  children: ReactNode;
};

export function ConfirmedAction<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactNode {
  const { offered = true, opener, question, consequence, confirmer, doneText, form, act, children } = props;
  const dialog = useRef<HTMLDialogElement>(null);
  const questionId = useId();
  const announce = useAnnounce();
  const action = useMutation({
    mutationFn: act,
    onSuccess() {
      dialog.current?.close();
      form.reset();
      announce(doneText);
    },
    // It may have been dismissed while the request was on its way.
    onError: () => dialog.current?.showModal(),
  });

  function ask(): void {
    if (action.isError) action.reset();
    dialog.current?.showModal();
  }

  return (
    <>
      {offered && <Button {...opener} onClick={ask} />}
      <dialog
        ref={dialog}
        aria-labelledby={questionId}
        className="m-auto w-lg rounded-hero border border-edge bg-solid p-6 text-ink-plain backdrop:bg-scrim"
      >
        <form noValidate onSubmit={form.handleSubmit((answers) => action.mutate(answers))} className="grid gap-4">
          <h2 id={questionId} className="text-large">
            {question}
          </h2>
          <p className="text-ink-muted">{consequence}</p>
          {children}
          <Problem error={action.error} />
          <div className="flex flex-wrap justify-end gap-2">
            <Button
              label={offered && !action.isPending ? 'Cancel' : 'Dismiss'}
              onClick={() => dialog.current?.close()}
            />
            {offered && <Button look="main" {...confirmer} busy={action.isPending} />}
          </div>
        </form>
      </dialog>
    </>
  );
}
