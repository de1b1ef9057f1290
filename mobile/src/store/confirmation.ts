import { personalStore } from './personal';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useOpenQuestion = personalStore<OpenQuestion | null>(null);

/** Shows a dialog, and gives true if the person confirms. */
export function askToConfirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState()?.answer(false);

  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useOpenQuestion.setState(null, true);
      resolve(confirmed);
    }

    useOpenQuestion.setState({ ...question, answer }, true);
  });
}
